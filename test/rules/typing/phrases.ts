// Model-labelled. Every line is typed on Friday 8 January 2027 at 13:50.
export const PHRASES = {
  'Pick up dry cleaning tomorrow': 'task | Pick up dry cleaning | 9 Jan',
  'haircut thurs 10.30': 'appointment | haircut | 14 Jan 10:30-11:30',
  'Submit expenses by Wednesday': 'task | Submit expenses | 13 Jan',
  'MOT 22nd Feb 8:45am': 'task | MOT | 22 Feb 08:45',
  'passport renewal Apr 9': 'task | passport renewal | 9 Apr',
  'ring the surgery monday morning': 'task | ring the surgery | 11 Jan 09:00',
  'put the bins out tonight': 'task | put the bins out | 8 Jan 20:00',
  'cancel free trial in 13 days': 'task | cancel free trial | 21 Jan',
  'tmrw 7.15am airport taxi': 'task | airport taxi | 9 Jan 07:15',
  'Lunch with Priya next Thursday at 1': 'task | Lunch with Priya | 14 Jan 13:00',
  'parents evening 27th at 5:40pm': 'task | parents evening | 27 Jan 17:40',
  'library books due 19 Jan': 'task | library books | 19 Jan',
  'monday call the plumber': 'task | call the plumber | 11 Jan',
  'Blood test Wed 20th January 08:10': 'appointment | Blood test | 20 Jan 08:10-09:10',
  'clear the gutters this weekend': 'task | clear the gutters | 9 Jan',
  'video call with gran sunday 4ish': 'task | video call with gran | 10 Jan 16:00',
  'collect keys at noon on tuesday': 'task | collect keys | 12 Jan 12:00',
  'tax return 31/01': 'task | tax return | 31 Jan',
  'eye test in 6 months': 'task | eye test | 8 Jul',
  'dinner at Nando’s sat at 7': 'task | dinner at Nando’s | 9 Jan 19:00',
  'train to Leeds 17:42': 'task | train to Leeds | 8 Jan 17:42',
  'send invoice first thing tomorrow': 'task | send invoice | 9 Jan 09:00',
  'Dr. Okafor Feb. 2 at 11 a.m.': 'appointment | Dr. Okafor | 2 Feb 11:00-12:00',
  'follow up with the agent in 2 wks': 'task | follow up with the agent | 22 Jan',
  'pick up kids 3:15 today': 'task | pick up kids | 8 Jan 15:15',

  'Workshop Thursday 9am to 12:30pm': 'event | Workshop | 14 Jan 09:00-12:30',
  'boiler engineer tomorrow between 8am and 1pm': 'event | boiler engineer | 9 Jan 08:00-13:00',
  'focus time today 14:00-16:00': 'event | focus time | 8 Jan 14:00-16:00',
  'massage on the 16th at 11 for 90 minutes': 'event | massage | 16 Jan 11:00-12:30',
  'night shift sunday 10pm - 6am': 'event | night shift | 10 Jan 22:00-11 Jan 06:00',
  'interview weds 2pm for 1 hr': 'event | interview | 13 Jan 14:00-15:00',
  'ski trip Feb 13-20': 'event | ski trip | 13 Feb-20 Feb',
  'babysitting from 6 till 11 tonight': 'event | babysitting | 8 Jan 18:00-23:00',
  'Annual leave 29 March - 2 April': 'event | Annual leave | 29 Mar-2 Apr',
  'driving lesson tue 4.30-6pm': 'event | driving lesson | 12 Jan 16:30-18:00',
  '30 min call with Tom monday 10am': 'task | 30 min call with Tom | 11 Jan 10:00',
  'open house saturday 11-2': 'event | open house | 9 Jan 11:00-14:00',

  'Remind me to take the chicken out in 45 minutes':
    'reminder | take the chicken out | 8 Jan 14:35',
  'remind me at 6 to phone dad': 'reminder | phone dad | 8 Jan 18:00',
  'remind me in an hour to move the car': 'reminder | move the car | 8 Jan 14:50',
  'reminder: parking runs out 15:20': 'reminder | parking runs out | 8 Jan 15:20',
  'remind me about the raffle on friday at 10am': 'reminder | the raffle | 15 Jan 10:00',
  'remind me to check in for the flight tomorrow evening':
    'reminder | check in for the flight | 9 Jan 18:00',
  'remind me every night at 10 to lock up': 'reminder | lock up | 8 Jan 22:00 | Daily',
  'remind me to drain the pasta in 8 mins': 'reminder | drain the pasta | 8 Jan 13:58',
  'remind me in a couple of hours to hang the washing': 'reminder | hang the washing | 8 Jan 15:50',
  'reminder call pharmacy mon 9:30': 'reminder | call pharmacy | 11 Jan 09:30',

  'standup every weekday at 9:15': 'task | standup | 11 Jan 09:15 | Every weekday',
  'Pilates Tuesdays and Thursdays 7-8pm':
    'event | Pilates | 12 Jan 19:00-20:00 | Weekly on Tue, Thu',
  'change sheets every 2 weeks': 'task | change sheets | 8 Jan | Every 2 weeks on Fri',
  'metformin 500mg daily at 8am, 1pm and 7pm':
    'reminder | metformin | 8 Jan 08:00 13:00 19:00 | Daily',
  'pay credit card monthly on the 25th': 'task | pay credit card | 25 Jan | Monthly on day 25',
  'book club first Wednesday of every month 7:30pm':
    'task | book club | 3 Feb 19:30 | Monthly on the first Wednesday',
  'recycling every other monday': 'task | recycling | 11 Jan | Every 2 weeks on Mon',
  'wedding anniversary 14 June every year':
    'event | wedding anniversary | 14 Jun- | Yearly on 14 June',
  'flea treatment every 4 weeks starting sunday':
    'task | flea treatment | 10 Jan | Every 4 weeks on Sun',
  'vitamin D every morning': 'reminder | vitamin D | 9 Jan 09:00 | Daily',
  'antibiotics at 8am and 8pm for 7 days':
    'reminder | antibiotics | 8 Jan 08:00 20:00 | Daily, 14 times in all',
  'parkrun every Saturday 9am': 'task | parkrun | 9 Jan 09:00 | Weekly on Sat',
  'swim mon/thu 6:30am': 'habit | swim | 11 Jan 06:30 | Weekly on Mon, Thu',
  'test smoke alarm once a month': 'task | test smoke alarm | 8 Jan | Monthly on day 8',
  'iron tablet every other day at 9pm': 'reminder | iron tablet | 8 Jan 21:00 | Every 2 days',
  'Spanish class every thu 18:30-20:00 until 25 March':
    'event | Spanish class | 14 Jan 18:30-20:00 | Weekly on Thu, until 25 Mar 2027',
  'long walk on weekends': 'task | long walk | 9 Jan | Weekly on Sat, Sun',
  'VAT return quarterly from 7 Feb': 'task | VAT return | 7 Feb | Every 3 months on day 7',
  'journal everyday 10pm': 'habit | journal | 8 Jan 22:00 | Daily',
  'eye drops twice daily 9am & 9pm': 'reminder | eye drops | 8 Jan 09:00 21:00 | Daily',
  'timesheet last friday of each month': 'task | timesheet | 29 Jan | Monthly on the last Friday',
  'lift weights 4x a week': 'habit | lift weights | 8 Jan | 4 a week',
  'call mum every sunday evening': 'task | call mum | 10 Jan 18:00 | Weekly on Sun',
  'physio exercises daily for 6 weeks':
    'task | physio exercises | 8 Jan | Daily, until 18 Feb 2027',
  'team sync weekly mon 10am': 'task | team sync | 11 Jan 10:00 | Weekly on Mon',

  '4.20 flat white': 'expense | 420 | flat white | 8 Jan',
  'groceries 63,18': 'expense | 6318 | groceries | 8 Jan',
  '£7 parking': 'expense | 700 | parking | 8 Jan',
  'Spent $120 on running shoes': 'expense | 12000 | running shoes | 8 Jan',
  'paid 15 for a haircut yesterday': 'expense | 1500 | a haircut | 7 Jan',
  'cinema tickets 24€': 'expense | 2400 | cinema tickets | 8 Jan',
  'spent 9 quid at the bakery': 'expense | 900 | the bakery | 8 Jan',
  'bought stamps 6.80': 'expense | 680 | stamps | 8 Jan',
  '1,299.00 new sofa': 'expense | 129900 | new sofa | 8 Jan',
  'paid the window cleaner 18': 'expense | 1800 | the window cleaner | 8 Jan',
  'pizza 22 euros last night': 'expense | 2200 | pizza | 7 Jan',
  'Uber - $14.35': 'expense | 1435 | Uber | 8 Jan',
  'newspaper 90p': 'expense | 90 | newspaper | 8 Jan',
  'spent 45.50 on diesel on tuesday': 'expense | 4550 | diesel | 5 Jan',

  'BP 141/93': 'bp | 141/93',
  'blood pressure: 118/76 pulse 58': 'bp | 118/76 | 58',
  '132/85': 'bp | 132/85',
  'bp 125 80': 'bp | 125/80',
  'bp 135/88 this morning': 'bp | 135/88 | 8 Jan 09:00',
  'Weight 81,2 kg': 'weight | 81.2 kg',
  'weighed 176.4lbs': 'weight | 176.4 lb',
  'blood sugar 142 after dinner': 'sugar | 142 mg/dL | after dinner',
  'fasting glucose 5.1': 'sugar | 5.1 mmol/L | fasting',
  'sugar 7.8 mmol/L': 'sugar | 7.8 mmol/L',
  'slept 8 hours': 'sleep | 8 h',
  'sleep 6h 45m': 'sleep | 6.75 h',
  'slept 5.5 hrs last night': 'sleep | 5.5 h',
  'bp 122/79 left arm': 'bp | 122/79 | left arm',
};

/** Titles with no date, amount or measurement to read. Most have a word or a number that looks like one. */
export const PLAIN_TITLES = `
Buy milk; Call the bank; Fix the leaking tap; Return the blue jacket; Email Jo the slides; Book a table;
Defrost the freezer; Sort the loft; Renew car insurance; Write thank-you cards; Back up the laptop;
Find the spare key; Descale kettle; Ask HR about pension; Oil the bike chain; Купить хлеб; 给妈妈打电话;
Überweisung prüfen; Walk the dog 🐕; Order printer ink; buy 6 eggs; 3 tins of tomatoes; run 5k;
walk 10,000 steps; do 50 push-ups; drink 2 litres of water; 1.5 kg potatoes; plank 60 seconds;
meditate 10 minutes; practise piano for 30 min; read chapters 4-6; revise units 1 to 3; print 25 copies;
order 2x4 timber; AA batteries x8; size 10 boots; buy 9V battery; 13A fuses; get 3m of cable;
cut shelf to 1.20 m; add 1/2 cup sugar; 3/4 inch washers; check tyres 205/55; split bill 50/50;
find a 24/7 pharmacy; crop photos to 16:9; learn Psalm 23:4; install Python 3.12; iOS 18.10 release notes;
exercise 4.12; bus 38 timetable; flight BA2490 seats; room 101 key; form P60; call 0800 123 456;
order #4471; Windows 11 licence; 2027 calendar; 2026 tax receipts; Q1 report; 5-a-side kit; 1-2-1 notes;
10% discount code; preheat oven to 180; look at 3 flats; parcel at 22 Acacia Road; flat on the 2nd floor;
50th birthday present; 1st class stamps; second coat of paint; first aid kit; last will and testament;
sun hat; sun lounger cover; get some sun; dry the rug in the sun; sat nav update; SAT practice test;
fix the chair Tom sat on; wedding gift; monitor stand; thumb drive; fried rice recipe; call May;
email April about the rota; lunch ideas from June; Jan’s leaving card; march for science poster;
August Wilson play; we may need 2 vans; decorate the hall; octopus energy login; Black Friday returns;
Sunday school craft; Saturday job application; Monday Night Football tickets; watch Freaky Friday;
Wednesday Addams costume; cancel The Sunday Times; prepare for tomorrow’s exam; today’s crossword;
watch Tomorrow Never Dies; USA Today subscription; morning pages notebook; evening dress to cleaners;
night light bulb; afternoon tea voucher; Midnight Library review; weekend bag; weekday lunch ideas;
daily planner refill; weekly shop list; monthly budget template; annual report; quarterly figures;
everyday shoes; check every window; thank each volunteer; next steps for the garden; day cream;
minute steak; quarter pounder; half marathon plan; one more thing; two birthday cards; 7-Eleven receipt;
Catch-22; 9 to 5 soundtrack; PM handover notes; AM/FM radio; brown sugar; sugar 500g; weight bench;
lose 5 kg; sleep mask; BP monitor batteries; paid leave policy; spent batteries to the tip;
save £500 for the trip; sell bike for $80
`
  .trim()
  .split(/;\s+/);
