/** Each line's title, dose, times and repeat. A taper's steps are "quantity×days". */
export const MEDICINE_PHRASES = {
  'paracetamol 500mg as needed': 'paracetamol | 500 mg | as needed',
  'paracetamol 500mg every 6 hours as needed': 'paracetamol every 6 hours | 500 mg | as needed',
  'paracetamol 1g prn': 'paracetamol 1g | 1 dose | as needed',
  'codeine 30mg as needed max 8 tablets': 'codeine 30mg max 8 tablets | 1 dose | as needed',
  'paracetamol 2 tablets max 4 times a day prn':
    'paracetamol max 4 times a day | 2 tablet | as needed',
  'inhaler 2 puffs every morning and as needed': 'inhaler and as needed | 2 puff | 09:00 | Daily',
  'ramipril 5mg at 8 in the morning and 8 at night': 'ramipril | 5 mg | 08:00 20:00 | Daily',
  'amoxicillin 5ml from monday at 8am for 5 days':
    'amoxicillin | 5 ml | 08:00 | Daily, until 15 Jan 2027',
  'prednisolone 40mg for 1 week then 20mg for 3 days then 10 for 3':
    'prednisolone | 40×7 20×3 10×3 mg | no time | Daily',
  'take 2 tablets as needed': 'take 2 tablets | 2 tablet | as needed',
  'Calpol 5ml when needed': 'Calpol | 5 ml | as needed',
  'paracetamol 500mg at 6pm if needed': 'paracetamol if needed | 500 mg | 18:00 | once',
  'insulin 120 units every day 10pm': 'insulin | 120 unit | 22:00 | Daily',
  'insulin 12 units at bedtime': 'insulin at bedtime | 12 unit | no time | Daily',
  'insulin 12 units at bedtime from monday': 'insulin at bedtime | 12 unit | no time | Daily',
  'metformin 500mg with breakfast': 'metformin with breakfast | 500 mg | no time | Daily',
  'metformin 500mg 2 tablets daily 8am': 'metformin 500mg | 2 tablet | 08:00 | Daily',
  'ramipril 5mg daily': 'ramipril | 5 mg | no time | Daily',
  'vitamin D every day': 'vitamin D | no time | Daily',
  'amoxicillin 500mg 3 times a day for a week':
    'amoxicillin 3 times a day | 500 mg | no time | Daily, until 14 Jan 2027',
  'methotrexate 10mg once a week with food':
    'methotrexate with food | 10 mg | no time | Weekly on Fri',
  'weekly methotrexate 10mg with food': 'weekly methotrexate with food | 10 mg | no time | once',
  'prednisolone 40mg for 3 days then 20mg for 3 days':
    'prednisolone | 40×3 20×3 mg | no time | Daily',
  'prednisolone 40mg  for 3 days,  20mg for 3 days then stop, 8 am':
    'prednisolone | 40×3 20×3 mg | 08:00 | Daily',
  'Prednisolone 40 mg daily for 1 week, then 7.5mg at 8am':
    'Prednisolone | 40×7 7.5 mg | 08:00 | Daily',
  'prednisolone 5mg 3 tablets for 5 days, then 2 for 5, then 1 for 5 at 8am':
    'prednisolone 5mg | 3×5 2×5 1×5 tablet | 08:00 | Daily',
  'amoxicillin 5ml for 5 days, 3 pm and 9 pm':
    'amoxicillin | 5 ml | 15:00 21:00 | Daily, until 12 Jan 2027',
};
