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
  ['Morning tablets', '08:00'],
  ['Evening tablets', '20:00'],
  ['Water the plants', '18:30'],
  ['Vitamin D', '08:15'],
  ['Eye drops', '12:00'],
  ['Take the bins out', '21:00'],
  ['Feed the cat', '07:00'],
  ['Check blood pressure', '07:30'],
  ['Charge the hearing aid', '22:00'],
  ['Inhaler', '09:00'],
  ['Stand up and move', '15:00'],
  ['Change the filter', '10:00'],
  ['Lock the back door', '22:30'],
  ['Pack lunch', '07:15'],
  ['Clean the coffee machine', '16:00'],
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
