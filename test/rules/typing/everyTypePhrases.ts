/** Model-labelled lines of every type, with what their writer would mean on Friday 8 January at 13:50. */
export const EVERY_TYPE_PHRASES = {
  // Terse and in lower case
  'bins out tonight': 'task | bins out | 8 Jan 20:00',
  'email landlord mon': 'task | email landlord | 11 Jan',
  'fix bike someday': 'task | fix bike | no date',
  'gp appt thu 9:40': 'appointment | gp appt | 14 Jan 09:40-10:40',
  'standup tmrw 9:15 15m': 'event | standup | 9 Jan 09:15-09:30',
  'five a side wed 7-8pm': 'event | five a side | 13 Jan 19:00-20:00',
  'floss daily': 'habit | floss | 8 Jan | Daily',
  'gym 3x a week': 'habit | gym | 8 Jan | 3 a week',
  'quit vaping': 'habit | quit vaping | 8 Jan | Daily | avoid',
  'sertraline 50mg daily 9pm': 'reminder | sertraline 50mg | 8 Jan 21:00 | Daily',
  'remind me oven in 25 min': 'reminder | oven | 8 Jan 14:15',
  '3.40 coffee': 'expense | 340 | coffee | 8 Jan',
  'uber $17 last night': 'expense | 1700 | uber | 7 Jan',
  'lunch 12': 'expense | 1200 | lunch | 8 Jan',
  'bp 122/78': 'bp | 122/78',
  'slept 6h': 'sleep | 6 h',
  '79.4kg': 'weight | 79.4 kg',
  'note: locker 114 code 5521': 'note | locker 114 code 5521',
  'idea: podcast about bridges': 'note | idea: podcast about bridges',
  'buy 6 eggs': 'task | buy 6 eggs | 8 Jan',
  'book dentist appointment': 'task | book dentist appointment | 8 Jan',
  'quit gym membership': 'task | quit gym membership | 8 Jan',

  // Whole sentences, as a retired person might write
  'Ring Margaret on Sunday at 4pm.': 'task | Ring Margaret | 10 Jan 16:00',
  'Collect the prescription tomorrow morning': 'task | Collect the prescription | 9 Jan 09:00',
  'Hospital appointment on 3rd February at 11.15am':
    'appointment | Hospital appointment | 3 Feb 11:15-12:15',
  'Appointment with Dr Patel on Monday at 2.30pm':
    'appointment | Appointment with Dr Patel | 11 Jan 14:30-15:30',
  'Eye test on 21 January at 10am': 'appointment | Eye test | 21 Jan 10:00-11:00',
  'Bridge club every Thursday from 2pm to 4.30pm':
    'event | Bridge club | 14 Jan 14:00-16:30 | Weekly on Thu',
  'Walk every day': 'habit | Walk | 8 Jan | Daily',
  'Drink 6 glasses of water a day': 'habit | Drink water | 8 Jan | Daily | 6 glasses a day',
  'Give up biscuits': 'habit | Give up biscuits | 8 Jan | Daily | avoid',
  'Remind me to take my tablets at 9am and 9pm':
    'reminder | take my tablets | 8 Jan 09:00 21:00 | Daily',
  'Take warfarin 3 mg every evening at 6': 'reminder | Take warfarin 3 mg | 8 Jan 18:00 | Daily',
  'Please remind me to put the bins out on Tuesday at 7pm':
    'reminder | put the bins out | 12 Jan 19:00',
  'I spent $42.10 at the chemist yesterday': 'expense | 4210 | the chemist | 7 Jan',
  'Paid the gardener $35 three days ago': 'expense | 3500 | the gardener | 5 Jan',
  'Blood pressure 142/88 this morning': 'bp | 142/88 | 8 Jan 09:00',
  'My blood pressure was 138 over 84 at 7.30am': 'bp | 138/84 | 8 Jan 07:30',
  'BP 150/92 pulse 80 after climbing the stairs': 'bp | 150/92 | 80 | after climbing the stairs',
  'Blood sugar 6.2 before breakfast': 'sugar | 6.2 mmol/L | before breakfast',
  'Note: the stopcock is behind the washing machine':
    'note | the stopcock is behind the washing machine',
  'Note to self: Peter prefers dark chocolate': 'note | Peter prefers dark chocolate',
  'Buy a new blood pressure monitor': 'task | Buy a new blood pressure monitor | 8 Jan',
  'Write a thank you note to Jean': 'task | Write a thank you note to Jean | 8 Jan',

  // A parent in a hurry
  'PE kit tomorrow!!': 'task | PE kit | 9 Jan',
  'pay $15 for school trip by wednesday': 'task | pay $15 for school trip | 13 Jan',
  'cancel vet appointment tomorrow': 'task | cancel vet appointment | 9 Jan',
  'sort the loft some day': 'task | sort the loft | no date',
  'Mia dentist tues 3:45pm': 'appointment | Mia dentist | 12 Jan 15:45-16:45',
  'pediatrician appt jan 19 at 10 for 30 min':
    'appointment | pediatrician appt | 19 Jan 10:00-10:30',
  'Leo’s party sat 2-4pm': 'event | Leo’s party | 9 Jan 14:00-16:00',
  'half term 15-19 feb': 'event | half term | 15 Feb-19 Feb',
  'swimming every mon 4:30-5pm': 'event | swimming | 11 Jan 16:30-17:00 | Weekly on Mon',
  'read with the kids every night': 'habit | read with the kids | 8 Jan 20:00 | Daily',
  'stop biting nails': 'habit | stop biting nails | 8 Jan | Daily | avoid',
  'amoxicillin 5ml at 8am, 2pm and 8pm for 5 days':
    'reminder | amoxicillin 5ml | 8 Jan 08:00 14:00 20:00 | Daily, 15 times in all',
  'remind me to defrost chicken at 4': 'reminder | defrost chicken | 8 Jan 16:00',
  'vitamin drops every day 7pm': 'reminder | vitamin drops | 8 Jan 19:00 | Daily',
  'diapers 24.99': 'expense | 2499 | diapers | 8 Jan',
  'spent 60 on school shoes 2 days ago': 'expense | 6000 | school shoes | 6 Jan',
  'babysitter $45 yesterday evening': 'expense | 4500 | babysitter | 7 Jan',
  'slept 5 hours baby teething': 'sleep | 5 h | baby teething',
  'weight 154 lbs': 'weight | 154 lb',
  'note - Mia shoe size 13': 'note | Mia shoe size 13',
  'stop at the bakery': 'task | stop at the bakery | 8 Jan',
  'buy ibuprofen 200mg tomorrow': 'task | buy ibuprofen 200mg | 9 Jan',

  // Office shorthand
  'Send Q4 deck by Tue 5pm': 'task | Send Q4 deck | 12 Jan 17:00',
  'Timesheet every Friday 4pm': 'task | Timesheet | 8 Jan 16:00 | Weekly on Fri',
  'Someday: learn Rust': 'task | learn Rust | no date',
  'Retro Thu 15:00 45m': 'event | Retro | 14 Jan 15:00-15:45',
  'Workshop 20 Jan 9:30 2h': 'event | Workshop | 20 Jan 09:30-11:30',
  '1:1 w/ Sam Mon 11-11:30': 'event | 1:1 w/ Sam | 11 Jan 11:00-11:30',
  'Meeting with legal Wed 2pm': 'event | Meeting with legal | 13 Jan 14:00-15:00',
  'Physio appointment Wed 08:00-08:40': 'appointment | Physio appointment | 13 Jan 08:00-08:40',
  'Visa appt 2 Feb 13:20': 'appointment | Visa appt | 2 Feb 13:20-14:20',
  'Journal every day at 10pm': 'habit | Journal | 8 Jan 22:00 | Daily',
  'Walk 10,000 steps a day': 'habit | Walk | 8 Jan | Daily | 10000 steps a day',
  'No social media': 'habit | No social media | 8 Jan | Daily | avoid',
  'Remind me to chase invoice 4471 Monday 10am': 'reminder | chase invoice 4471 | 11 Jan 10:00',
  'Reminder: renew parking 31 Jan': 'reminder | renew parking | 31 Jan 09:00',
  'Client lunch $86.40': 'expense | 8640 | Client lunch | 8 Jan',
  '$1,150 flights yesterday': 'expense | 115000 | flights | 7 Jan',
  'BP 129/83 at 12:15 after coffee': 'bp | 129/83 | after coffee | 8 Jan 12:15',
  'Weight 82.1 kg yesterday morning': 'weight | 82.1 kg | 7 Jan 09:00',
  'Note: budget frozen until 1 March': 'note | budget frozen until 1 March',
  'NOTE guest wifi is Harbour22': 'note | guest wifi is Harbour22',
  'Review PR 1432': 'task | Review PR 1432 | 8 Jan',
  'Upgrade to version 2.10': 'task | Upgrade to version 2.10 | 8 Jan',

  // English as a second language, with commas and a 24-hour clock
  'call to bank tomorrow 10:00': 'task | call to bank | 9 Jan 10:00',
  'tax declaration 31.5.2027': 'task | tax declaration | 31 May',
  'doctor appointment 18.1.2027 16:30': 'appointment | doctor appointment | 18 Jan 16:30-17:30',
  'dentist tomorrow 10.30': 'appointment | dentist | 9 Jan 10:30-11:30',
  'german course every tuesday 18:00-19:30':
    'event | german course | 12 Jan 18:00-19:30 | Weekly on Tue',
  'concert 23 january 20:00 3h': 'event | concert | 23 Jan 20:00-23:00',
  'practice guitar everyday': 'habit | practice guitar | 8 Jan | Daily',
  'read 20 pages per day': 'habit | read | 8 Jan | Daily | 20 pages a day',
  'run 15 km a week': 'habit | run | 8 Jan | Daily | 15 km a week',
  'metformin 500 mg every day 8:00 and 20:00':
    'reminder | metformin 500 mg | 8 Jan 08:00 20:00 | Daily',
  'pill every day at 22:00': 'reminder | pill | 8 Jan 22:00 | Daily',
  '8,90 kebab': 'expense | 890 | kebab | 8 Jan',
  'supermarket 47,35 day before yesterday': 'expense | 4735 | supermarket | 6 Jan',
  'pressure 125/80': 'bp | 125/80',
  'sugar 5,4 fasting at 7:00': 'sugar | 5.4 mmol/L | fasting | 8 Jan 07:00',
  'weight 68,2 after holidays': 'weight | 68.2 kg | after holidays',
  'note: tram 12 goes every 10 minutes': 'note | tram 12 goes every 10 minutes',
  'buy sugar 1 kg': 'task | buy sugar 1 kg | 8 Jan',

  // Dictated
  'pick up the dry cleaning tomorrow at five': 'task | pick up the dry cleaning | 9 Jan 17:00',
  'I have a hair appointment on Thursday at 11 a.m.':
    'appointment | I have a hair appointment | 14 Jan 11:00-12:00',
  'dinner with Priya tomorrow from 7 to 9 p.m.': 'event | dinner with Priya | 9 Jan 19:00-21:00',
  'stretch every morning': 'habit | stretch | 9 Jan 09:00 | Daily',
  'drink eight glasses of water every day': 'habit | drink water | 8 Jan | Daily | 8 glasses a day',
  'remind me to use my inhaler at 7 a.m. and 7 p.m.':
    'reminder | use my inhaler | 8 Jan 07:00 19:00 | Daily',
  'remind me in half an hour to move the car': 'reminder | move the car | 8 Jan 14:20',
  'set a reminder to call mom at 6 p.m.': 'reminder | call mom | 8 Jan 18:00',
  'I spent twenty dollars on gas': 'expense | 2000 | gas | 8 Jan',
  'paid 9 dollars for parking this morning': 'expense | 900 | parking | 8 Jan',
  'blood pressure 133 over 86 last night': 'bp | 133/86 | 7 Jan 20:00',
  'glucose 142 two hours ago': 'sugar | 142 mg/dL | 8 Jan 11:50',
  'I slept seven hours': 'sleep | 7 h',
  'make a note that the spare key is with Ana': 'note | the spare key is with Ana',
};

/** What is read instead, for the lines above that are not read as labelled. */
export const STILL_MISSED = {
  'lunch 12': 'task | lunch 12 | 8 Jan',
};
