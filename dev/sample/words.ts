import { makeClock } from '@/rules/time/localTime';

export const HABITS = [
  'Stretch',
  'Read 20 pages',
  'Run',
  'No screens after 22:00',
  'Meditate',
  'Drink water',
  'Practise piano',
  'Walk 8,000 steps',
  'Floss',
  'Write a diary line',
];

export const REMINDERS = [
  ['Morning tablets', makeClock(8)],
  ['Evening tablets', makeClock(20)],
  ['Water the plants', makeClock(18, 30)],
  ['Vitamin D', makeClock(8, 15)],
  ['Eye drops', makeClock(12)],
  ['Take the bins out', makeClock(21)],
  ['Feed the cat', makeClock(7)],
  ['Check blood pressure', makeClock(7, 30)],
  ['Charge the hearing aid', makeClock(22)],
  ['Inhaler', makeClock(9)],
  ['Stand up and move', makeClock(15)],
  ['Change the filter', makeClock(10)],
  ['Lock the back door', makeClock(22, 30)],
  ['Pack lunch', makeClock(7, 15)],
  ['Clean the coffee machine', makeClock(16)],
] as const;

export const ITEMS = {
  event: [
    'Project review',
    'Team plan',
    'Lunch',
    'Yoga',
    'Book club',
    'Swimming',
    'Cinema',
    'Choir',
  ],
  appointment: ['Dentist', 'Haircut', 'Physio', 'Eye test', 'Car service', 'Vet'],
  task: [
    'Pick up parcel',
    'Call the bank',
    'Renew passport',
    'Buy a birthday card',
    'Send the meter reading',
    'Book train tickets',
  ],
} as const;

/** Category, note, and a usual price in minor units. */
export const PURCHASES = [
  ['food', 'Lunch', 1250],
  ['food', 'Groceries', 4200],
  ['food', 'Café', 450],
  ['transport', 'Day ticket', 750],
  ['transport', 'Taxi', 1800],
  ['health', 'Pharmacy', 1400],
  ['shopping', 'Books', 2200],
  ['housing', 'Light bulbs', 1600],
  ['other', 'Postage', 350],
] as const;

/** Name, kind, category, amount in minor units, cycle, and days until it is due. */
export const BILLS = [
  ['Internet', 'bill', 'housing', 3999, 'monthly', 3],
  ['Gym', 'membership', 'health', 3000, 'monthly', 12],
  ['Rent', 'bill', 'housing', 90_000, 'monthly', 23],
  ['Museum pass', 'membership', 'other', 12_000, 'yearly', 84],
] as const;

export const NOTES = [
  [
    'Questions for the doctor',
    'Ask whether the evening dose can move to dinner time.\nMention the stiff knee.',
  ],
  [
    'Lentil soup',
    'Soften an onion and two carrots. Add red lentils, cumin and stock, and simmer for twenty minutes.',
  ],
  ['Gift ideas', 'A good torch, walking socks, tickets for the spring concert.'],
] as const;

export const LISTS = [
  ['Groceries', ['Oat milk', 'Apples', 'Bread', 'Coffee', 'Olive oil']],
  ['Packing', ['Passport', 'Charger', 'Tablets', 'Rain jacket']],
] as const;
