// Model-labelled, and written after the reader had been tuned to the first hundred.
export const MORE_PHRASES = {
  'Take the cat to the vet on Monday at 4:20':
    'appointment | Take the cat to the vet | 11 Jan 16:20-17:20',
  'council tax 5 april': 'task | council tax | 5 Apr',
  'wed 3pm school pickup': 'task | school pickup | 13 Jan 15:00',
  'call landlord this afternoon': 'task | call landlord | 8 Jan 15:00',
  'essay due friday midnight': 'task | essay | 8 Jan 23:59',
  'Flu jab Sat 23 Jan 10am': 'task | Flu jab | 23 Jan 10:00',
  'chase refund in ten days': 'task | chase refund | 18 Jan',
  'brunch sun 11am': 'task | brunch | 10 Jan 11:00',
  'Meet Ana at the station at 6:45pm': 'task | Meet Ana at the station | 8 Jan 18:45',
  'renew domain December 1st': 'task | renew domain | 1 Dec',
  'tomorrow at 10 bank appointment': 'appointment | bank appointment | 9 Jan 10:00-11:00',
  'return parcel next mon': 'task | return parcel | 11 Jan',
  'fireworks 5th of November 7pm': 'task | fireworks | 5 Nov 19:00',
  'ring Pat at ten past four': 'task | ring Pat | 8 Jan 16:10',
  'get cash later today': 'task | get cash | 8 Jan',
  'dentist - thursday - 2pm': 'appointment | dentist | 14 Jan 14:00-15:00',
  'Board meeting 2 Feb 10-12': 'event | Board meeting | 2 Feb 10:00-12:00',
  'tennis tomorrow 5pm to 6:30pm': 'event | tennis | 9 Jan 17:00-18:30',
  'exam 14 May 9:30 for 3 hours': 'event | exam | 14 May 09:30-12:30',
  'festival 24th to 27th June': 'event | festival | 24 Jun-27 Jun',
  'lunch monday noon-1pm': 'event | lunch | 11 Jan 12:00-13:00',
  'gig tonight 9pm till midnight': 'event | gig | 8 Jan 21:00-9 Jan 00:00',
  'remind me to feed the fish at 5': 'reminder | feed the fish | 8 Jan 17:00',
  'Remind me on Sunday to charge the car': 'reminder | charge the car | 10 Jan 09:00',
  'remind me in half an hour to stir the stew': 'reminder | stir the stew | 8 Jan 14:20',
  'remind me to pay Jo £20 tomorrow': 'reminder | pay Jo £20 | 9 Jan 09:00',
  'choir every Wednesday 7.30-9.30pm': 'event | choir | 13 Jan 19:30-21:30 | Weekly on Wed',
  'statin every night at 9': 'reminder | statin | 8 Jan 21:00 | Daily',
  'insulin 7:30, 12:30, 18:30 daily': 'reminder | insulin | 8 Jan 07:30 12:30 18:30 | Daily',
  'dental check every six months': 'task | dental check | 8 Jan | Every 6 months on day 8',
  'mortgage 28th of every month': 'task | mortgage | 28 Jan | Monthly on day 28',
  'school run weekdays 8:20': 'task | school run | 11 Jan 08:20 | Every weekday',
  'cleaner every 2 weeks on thursday at 10': 'task | cleaner | 14 Jan 10:00 | Every 2 weeks on Thu',
  'run every Tue, Thu and Sun 6am': 'habit | run | 10 Jan 06:00 | Weekly on Tue, Thu, Sun',
  'boiler service annually on 1 Oct': 'task | boiler service | 1 Oct | Yearly on 1 October',
  'B12 injection every 12 weeks from 18 jan':
    'task | B12 injection | 18 Jan | Every 12 weeks on Mon',
  'every friday 4pm send the report': 'task | send the report | 8 Jan 16:00 | Weekly on Fri',
  'yoga twice a week': 'habit | yoga | 8 Jan | 2 a week',
  '2.80 bus fare': 'expense | 280 | bus fare | 8 Jan',
  'Tesco £38.12': 'expense | 3812 | Tesco | 8 Jan',
  'spent 200 on tyres last saturday': 'expense | 20000 | tyres | 2 Jan',
  'I paid €55 for the dentist': 'expense | 5500 | the dentist | 8 Jan',
  'sandwich and crisps 5,95': 'expense | 595 | sandwich and crisps | 8 Jan',
  '$3 tip': 'expense | 300 | tip | 8 Jan',
  'bp 117/74 hr 71': 'bp | 117/74 | 71',
  'my blood pressure is 150/95': 'bp | 150/95',
  'Weight: 68kg': 'weight | 68 kg',
  'blood glucose 6,2 before breakfast': 'sugar | 6.2 mmol/L | before breakfast',
  'sugar 98': 'sugar | 98 mg/dL',
  'slept for 7 hours 15 minutes': 'sleep | 7.25 h',
};

export const MORE_PLAIN_TITLES = `
Hoover the stairs; Reply to Kim; Hang the mirror; Wash the car; Sew on a button; Repot the fern;
Compare energy deals; Shred old letters; Unblock the sink; Plan the route; Buy birthday candles;
Cancel old SIM; Scan the contract; Label the jars; Tidy the shed; Donate coats; Sharpen knives;
Comprar pan; Zahnarzt anrufen; 牛乳を買う; 12 red roses; buy 4 lemons and 2 limes; 200g dark chocolate;
2 pints of milk; six bread rolls; 0.75 l olive oil; 20 lengths of the pool; cycle 40 km; 3 sets of 12;
stretch for 5 minutes; write 500 words; pages 30-45; questions 2, 4 and 6; lessons 7 to 9; ages 5-7 books;
A4 paper; M8 bolts; 60W bulbs; 10x15 prints; size 5.5 needles; 5/8 spanner; mix paint 2:1; USB 3.0 hub;
Android 14 update; gate code 2580; locker 17; table for 8; platform 9 lift; seat 14A; invoice 2027-014;
PO box 12; year 6 trip form; 18th century novels; 3rd party cover; 4th edition textbook; 21st card for Ben;
top 10 films; 100% cotton sheets; meet at 5 Elm Close; aim at 2 goals; sunflower seeds; sun visor clip;
satsumas; satellite dish; wedge of brie; money for the school; Monty’s lead; marmalade; junk mail;
augment the budget; Mayfair tickets; gift for June; ring April back; Man Friday costume; Sunday best shirt;
Ash Wednesday leaflet; Friday’s minutes; notes from last Tuesday; Ruby Tuesday chords; yesterday’s post;
read The Day of the Jackal; morning after pill leaflet; evening class brochure; overnight oats;
nightly build failures; Daily Express coupon; monthly pass photo; yearbook; every little thing lyrics;
week planner; second-hand desk; half term ideas; noon chai recipe; hour glass; 24 hour urine kit;
sugar soap; weight plates 10kg; sleeping bag; pressure washer; borrow £10 from Al
`
  .trim()
  .split(/;\s+/);
