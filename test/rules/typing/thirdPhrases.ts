// Model-labelled from the user page, without sight of the reader's patterns.
export const THIRD_PHRASES = {
  'pick up prescription tomorrow 11am': 'task | pick up prescription | 9 Jan 11:00',
  'Haircut Thursday at 5:15': 'appointment | Haircut | 14 Jan 17:15-18:15',
  'submit tax return by 31 January': 'task | submit tax return | 31 Jan',
  'call plumber monday morning': 'task | call plumber | 11 Jan 09:00',
  'MOT on Feb 9th at 8.30am': 'task | MOT | 9 Feb 08:30',
  'collect keys today 16:45': 'task | collect keys | 8 Jan 16:45',
  'parents evening 21 jan 6pm': 'task | parents evening | 21 Jan 18:00',
  'book flights in 3 weeks': 'task | book flights | 29 Jan',
  'defrost freezer saturday': 'task | defrost freezer | 9 Jan',
  'tmrw 9am standup': 'task | standup | 9 Jan 09:00',
  'blood test wednesday 7:50am': 'appointment | blood test | 13 Jan 07:50-08:50',
  'post the form the day after tomorrow': 'task | post the form | 10 Jan',
  'dinner with the neighbours tomorrow at 7': 'task | dinner with the neighbours | 9 Jan 19:00',
  'cancel free trial on 6 feb': 'task | cancel free trial | 6 Feb',
  'OPTICIAN TUESDAY 2PM': 'appointment | OPTICIAN | 12 Jan 14:00-15:00',
  'bins out tonight': 'task | bins out | 8 Jan 20:00',
  'invoice client 2027-02-15': 'task | invoice client | 15 Feb',
  'train to Leeds sunday 14:12': 'task | train to Leeds | 10 Jan 14:12',
  'phone the surgery at 8 on monday': 'task | phone the surgery | 11 Jan 08:00',
  'visa interview March 3 at noon': 'task | visa interview | 3 Mar 12:00',
  'move the car in 2 hours': 'task | move the car | 8 Jan 15:50',
  'meter reading on the 28th': 'task | meter reading | 28 Jan',
  'school play, thu 14 jan, 2:30pm': 'task | school play | 14 Jan 14:30',
  'vet @ 4pm tomorrow': 'appointment | vet | 9 Jan 16:00-17:00',
  'email the agent tomorrow afternoon': 'task | email the agent | 9 Jan 15:00',
  'passport expires 4 August 2029': 'task | passport expires | 4 Aug 2029',
  'taxi at quarter to six tomorrow morning': 'task | taxi | 9 Jan 05:45',
  'buy 6 eggs tomorrow': 'task | buy 6 eggs | 9 Jan',
  'check room 204 at 3pm': 'task | check room 204 | 8 Jan 15:00',
  'follow up in a month': 'task | follow up | 8 Feb',
  'workshop tuesday 9:30-12:30': 'event | workshop | 12 Jan 09:30-12:30',
  'swimming sat 10-11am': 'event | swimming | 9 Jan 10:00-11:00',
  'night shift monday 22:00-06:00': 'event | night shift | 11 Jan 22:00-12 Jan 06:00',
  'interview wed at 11 for 90 minutes': 'event | interview | 13 Jan 11:00-12:30',
  'conference 8-10 March': 'event | conference | 8 Mar-10 Mar',
  'delivery tomorrow between 1 and 4pm': 'event | delivery | 9 Jan 13:00-16:00',
  'babysitting tonight from 7 to 11': 'event | babysitting | 8 Jan 19:00-23:00',
  'massage thursday 3pm for an hour': 'event | massage | 14 Jan 15:00-16:00',
  'Ski trip Feb 13 - Feb 20': 'event | Ski trip | 13 Feb-20 Feb',
  'driving lesson 19 jan 4pm-5.30pm': 'event | driving lesson | 19 Jan 16:00-17:30',
  'open day sunday 11am–3pm': 'event | open day | 10 Jan 11:00-15:00',
  'call with the bank tomorrow 10:15 for 15 mins': 'event | call with the bank | 9 Jan 10:15-10:30',
  'remind me to take the bread out in 35 minutes': 'reminder | take the bread out | 8 Jan 14:25',
  'Remind me to lock the shed at 9pm': 'reminder | lock the shed | 8 Jan 21:00',
  'remind me tomorrow at 7:30 to pack lunch': 'reminder | pack lunch | 9 Jan 07:30',
  'remind me about the parking ticket on tuesday': 'reminder | the parking ticket | 12 Jan 09:00',
  'remind me in 1h to drink water': 'reminder | drink water | 8 Jan 14:50',
  'remind me to renew insurance on 1 June': 'reminder | renew insurance | 1 Jun 09:00',
  'remind me every sunday at 6pm to fill the pill box':
    'reminder | fill the pill box | 10 Jan 18:00 | Weekly on Sun',
  'reminder: oven off at 15:05': 'reminder | oven off | 8 Jan 15:05',
  'remind me to stretch every day at 4pm': 'reminder | stretch | 8 Jan 16:00 | Daily',
  'metformin daily at 7am and 7pm': 'reminder | metformin | 8 Jan 07:00 19:00 | Daily',
  'eye drops every day 9:00, 15:00 and 21:00':
    'reminder | eye drops | 8 Jan 09:00 15:00 21:00 | Daily',
  'amoxicillin at 6am, 2pm and 10pm every day for 5 days':
    'reminder | amoxicillin | 8 Jan 06:00 14:00 22:00 | Daily, 15 times in all',
  'recycling every other wednesday': 'task | recycling | 13 Jan | Every 2 weeks on Wed',
  'piano lesson mondays 4:30pm': 'task | piano lesson | 11 Jan 16:30 | Weekly on Mon',
  'change sheets every sunday': 'task | change sheets | 10 Jan | Weekly on Sun',
  'pay credit card monthly on the 20th': 'task | pay credit card | 20 Jan | Monthly on day 20',
  'flea treatment every 30 days': 'task | flea treatment | 8 Jan | Every 30 days',
  'football tue and thu 7-8:30pm every week':
    'event | football | 12 Jan 19:00-20:30 | Weekly on Tue, Thu',
  'committee first monday of the month 7pm':
    'task | committee | 1 Feb 19:00 | Monthly on the first Monday',
  'anniversary every year on 17 May': 'event | anniversary | 17 May- | Yearly on 17 May',
  'walk the dog every morning at 6:30': 'habit | walk the dog | 9 Jan 06:30 | Daily',
  'backup laptop weekly': 'task | backup laptop | 8 Jan | Weekly on Fri',
  'iron tablet every other day at 5pm': 'reminder | iron tablet | 8 Jan 17:00 | Every 2 days',
  'standup mon-fri 9:15': 'task | standup | 11 Jan 09:15 | Every weekday',
  'VAT return every 3 months starting 7 Feb': 'task | VAT return | 7 Feb | Every 3 months on day 7',
  'pottery every thursday 6-8pm until 18 March':
    'event | pottery | 14 Jan 18:00-20:00 | Weekly on Thu, until 18 Mar 2027',
  'test smoke alarm on the last day of every month':
    'task | test smoke alarm | 31 Jan | Monthly on the last day',
  'window cleaner fortnightly from 15 jan': 'task | window cleaner | 15 Jan | Every 2 weeks on Fri',
  'parkrun each Saturday 9am': 'task | parkrun | 9 Jan 09:00 | Weekly on Sat',
  'physio every tuesday at 10am 8 times':
    'appointment | physio | 12 Jan 10:00-11:00 | Weekly on Tue, 8 times',
  'lie in at weekends': 'task | lie in | 9 Jan | Weekly on Sat, Sun',
  'vitamins everyday 8pm': 'reminder | vitamins | 8 Jan 20:00 | Daily',
  'swim 3x a week': 'habit | swim | 8 Jan | 3 a week',
  'weights four times per week': 'habit | weights | 8 Jan | 4 a week',
  '4.20 flat white': 'expense | 420 | flat white | 8 Jan',
  'petrol 61,07': 'expense | 6107 | petrol | 8 Jan',
  'spent $18 on pizza': 'expense | 1800 | pizza | 8 Jan',
  '€9.99 phone case': 'expense | 999 | phone case | 8 Jan',
  'paid 45 for haircut yesterday': 'expense | 4500 | haircut | 7 Jan',
  'parking 3€': 'expense | 300 | parking | 8 Jan',
  'Spent 1,250.00 on sofa': 'expense | 125000 | sofa | 8 Jan',
  '$120 vet bill': 'expense | 12000 | vet bill | 8 Jan',
  'bought shoes for 79.90': 'expense | 7990 | shoes | 8 Jan',
  'cinema 14 euros': 'expense | 1400 | cinema | 8 Jan',
  'groceries 52.34 yesterday': 'expense | 5234 | groceries | 7 Jan',
  'spent 7 at the bakery': 'expense | 700 | the bakery | 8 Jan',
  '0.99 app': 'expense | 99 | app | 8 Jan',
  'BP 135/88': 'bp | 135/88',
  'blood pressure 121 over 79': 'bp | 121/79',
  'bp 142/91 pulse 77': 'bp | 142/91 | 77',
  '118/76 mmHg': 'bp | 118/76',
  'bp: 109 / 70': 'bp | 109/70',
  'weight 81,3': 'weight | 81.3 kg',
  'weighed 164 lbs': 'weight | 164 lb',
  'weight 70.2kg': 'weight | 70.2 kg',
  'glucose 104 fasting': 'sugar | 104 mg/dL | fasting',
  'blood sugar 8.1 after lunch': 'sugar | 8.1 mmol/L | after lunch',
  'sugar 110 mg/dl': 'sugar | 110 mg/dL',
  'slept 6.5 hours': 'sleep | 6.5 h',
  'slept 9h': 'sleep | 9 h',
  'sleep 7:45': 'sleep | 7.75 h',
  'slept 5 hrs 30': 'sleep | 5.5 h',
  'tea with Gran on Sunday at half past three': 'task | tea with Gran | 10 Jan 15:30',
  'library books due jan 22nd': 'task | library books | 22 Jan',
  'check the dough in 45m': 'task | check the dough | 8 Jan 14:35',
  'Mon 11 Jan 08:00 bus to work': 'task | bus to work | 11 Jan 08:00',
  'quiz night wed 8pm': 'task | quiz night | 13 Jan 20:00',
  // A bare pair of numbers, like "24/7", is a date only after "on" or beside a time.
  'send flowers 14/2': 'task | send flowers 14/2 | 8 Jan',
  'karate tues & fri 5pm': 'task | karate | 8 Jan 17:00 | Weekly on Tue, Fri',
};

export const THIRD_PLAIN_TITLES = `
Fix the gate; Order printer ink; Water the tomatoes; Find the spare key; Write thank-you cards;
Descale the kettle; Sort the recycling; Ask about the invoice; Clean the oven; Back up photos;
Renew library card; Mend the tent; Pump the tyres; Update the will; Book a table; Feed the starter;
Wrap presents; Clear the gutters; Reply to the council; Print boarding pass; Iron shirts;
Measure the window; Cancel the milk; Oil the hinges; Practise scales; Review pull request;
Buy stamps; Change the duvet; Call the insurer; Return the drill; Make soup; Trim the hedge;
Bleed the radiators; Check tyre pressure; Frame the print; Sell the old bike; Empty the hoover;
Ring the pharmacy; Top up travel card; Plant garlic; Acheter du lait; Steuer machen; 去超市;
buy 3 onions; 2 pints of milk; run 5k; walk 10,000 steps; do 50 squats; read chapter 7; watch episode 4;
order 2 x 4 timber; print 30 copies; buy AA batteries 12 pack; get 500g mince; fix bug 1423;
flat 2b buzzer; table for 6; size 10 wellies; route 66 playlist; iPhone 15 case; Windows 11 update;
form P60; gate 22; 100 push-ups; row 2000m; cycle 20 miles; lose 2 kg; 1:1 agenda; 50/50 raffle;
5-a-side boots; 3D printer nozzle; B12 tablets; omega 3 capsules; ibuprofen 400 mg; buy 1.5 l water;
sun lounger; sat nav update; wedding gift; march playlist; ask May about the keys; call April;
August Wilson play; Sunday roast recipe; Black Friday returns; morning pages; night cream;
evening dress alterations; afternoon tea voucher; weekend bag; second-hand desk; first aid kit;
quarterly report draft; daily planner refill; monthly budget template; minute steak; hour glass;
day cream; midnight blue paint; noon meeting notes; now playing list; year book photo; half marathon plan;
brown sugar; sugar 1kg; weight plates; sleep mask; BP garage receipt; pressure washer; pay the sitter;
spent batteries to the tip; paid leave form; call 0800 123 456; postcode SW1A 1AA; page 12-15 exercises;
maths questions 1-10; version 2.10 release notes; section 4.25 review; Psalm 23; Catch-22; Apollo 13;
Fahrenheit 451; 7 wonders expansion; 24/7 gym brochure; 10% off voucher; 2 for 1 tickets; top 10 list;
seat 14A; flight BA 249; bus 38 timetable; locker 117; 60W bulb; 13 amp fuse; 6mm drill bit;
2 m extension lead; 35mm film; A4 paper; one more coat of paint; every little helps poster;
look at flats; meet at reception; stay in touch; carry on bag; last chapter; next steps doc;
this old house; time sheet template; date night ideas; spring cleaning; fall decorations; Easter eggs
`
  .trim()
  .split(/;\s+/);
