import { fill, launch, more, see, segment, tab, tap } from '../steps';

export const legs = {
  'Reminders and Health': {
    More: [launch({ notifications: false }), tab('More')],
    Reminders: [more('Reminders')],
    ReminderEditor: [tap(/^Dose/)],
    'ReminderEditor, sound sheet': [tap(/^Sound: /)],
    ReminderHistory: [tap('Cancel', 'History')],
    'ReminderEditor, delete sheet': [
      tap('Back', 'Cancel', /^Morning/, 'Delete'),
      see('Delete its history too?'),
    ],
    'ReminderEditor, new title sheet': [
      tap('Cancel'),
      fill('Title', 'Half a tablet'),
      tap('Save'),
      see('Use the new title'),
    ],
    Health: [tap('Cancel', 'Cancel', 'Discard', 'Back'), more('Health')],
    'Health, sleep': [segment('Sleep')],
    VitalForm: [tap('New reading'), segment('Sugar'), tap('Save')],
    'Health, lab summaries': [tap('Cancel', 'Discard'), segment(/^Lab/)],
    LabResult: [tap(/^LDL/)],
    LabForm: [tap('Back', /^Test/)],
    'LabForm, document sheet': [tap(/^Attachments: /, 'Link a document')],
    HealthReport: [tap('Cancel', 'Cancel', 'Report')],
    'HealthReport, reminders sheet': [tap(/^Reminders: /)],
  },
};
