import { holdToast, launch, more, tab, tap } from '../steps';

export const legs = {
  'Recently deleted': {
    RecentlyDeleted: [
      launch(),
      tab('Money'),
      tap(/^Roof/, 'Delete'),
      more('Settings'),
      tap(/^Recently deleted/),
    ],
    'RecentlyDeleted, empty, with a toast': [tap(/^Put back Roof/), holdToast(/^Roof.* put back$/)],
  },
};
