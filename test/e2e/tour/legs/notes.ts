import { readFileSync } from 'node:fs';
import { MAX_DOCUMENT_BYTES } from '@/rules/documents/schema';
import { long } from '../records';
import { chooseFile, holdToast, launch, more, see, tap, waitOutToast } from '../steps';

export const legs = {
  'Notes and Documents': {
    Notes: [launch(), more('Notes')],
    'Notes, actions sheet': [tap('New note or list')],
    NoteEditor: [tap('Cancel', /^Letter/)],
    'NoteEditor, checklist': [tap('Back', /^List/)],
    NewDocument: [
      tap('Back', 'Back'),
      more('Documents'),
      chooseFile('Add document', `${long('Deed', 80)}.txt`, long('Contract')),
      tap('Save'),
      waitOutToast,
      chooseFile('Add document', 'Badge.png', readFileSync('assets/images/icon.png')),
      see('Never'),
    ],
    Documents: [tap('Save'), waitOutToast],
    'DocumentView, picture': [tap(/^Badge/)],
    'DocumentView, text': [tap('Back', /^Deed/), see(/^Contract/)],
    DocumentForm: [tap('Expiry', 'Expires: Never', 'Done')],
    'DocumentView, unavailable': [
      tap('Cancel', 'Discard', 'Back', /^Lease/),
      see('File unavailable'),
    ],
    'Documents, error toast': [
      tap('Back'),
      chooseFile('Add document', 'Film.mp4', Buffer.alloc(MAX_DOCUMENT_BYTES + 1)),
      holdToast(/^That file is over/),
    ],
  },
};
