import { expect } from '../../fixtures';
import { launch, more, scrollTo, tap, toggle } from '../steps';

export const legs = {
  Settings: {
    Settings: [launch(), more('Settings'), scrollTo(/^About/)],
    'Settings, currency sheet': [tap(/^Currency symbol: /)],
    Appearance: [tap('Cancel', /^Appearance/)],
    Alerts: [tap('Back', /^Alerts/)],
    About: [tap('Back', /^About/)],
    Licences: [tap(/^Licences/)],
    'Licences, text sheet': [tap(/oxanium/)],
    Lock: [
      tap('Close', 'Back', 'Back'),
      toggle('App lock'),
      tap('Recognise me'),
      ({ app }) => expect(app.control('switch', 'App lock')).toBeChecked(),
      ({ app }) => app.reload(),
      tap('Refuse'),
    ],
  },
};
