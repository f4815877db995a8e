import { PALETTE_IDS, PALETTES } from '@/constants/palettes';
import { currentMoment, currentRegion } from '@/stores/clock';
import { changeSettings, replaceRecords } from '@/stores/records';
import { catchUp } from '@/stores/session';
import { element } from './page';
import { usePhoneSettings } from './phoneSettings';
import { withDocuments } from './sample/documents';
import { withMedicines } from './sample/medicines';
import { sampleRecords, usualYears } from './sample/records';
import { clearFiles } from './standIns/files';
import { clearStorage } from './standIns/storage';

async function reset(): Promise<void> {
  await Promise.all([clearStorage(), clearFiles()]);
  localStorage.clear();
  location.reload();
}

/** Wires up the panel beside the phone frame. */
export function connectControls(): void {
  element('load-sample').onclick = async () => {
    const now = currentMoment();
    const records = withMedicines(sampleRecords(now, currentRegion()), now);
    await replaceRecords(await withDocuments(records, now));
  };
  element('load-decade').onclick = () =>
    replaceRecords(usualYears(10, currentMoment(), currentRegion()));
  element('reset').onclick = reset;
  element('palettes').append(
    ...PALETTE_IDS.map((palette) =>
      Object.assign(document.createElement('button'), {
        id: `palette-${palette}`,
        textContent: PALETTES[palette].name,
        onclick: () => changeSettings({ palette }),
      }),
    ),
  );
  element('close-controls').onclick = () => document.body.classList.remove('show-controls');

  const deny = element<HTMLInputElement>('deny-permission');
  deny.checked = !usePhoneSettings.getState().notifications;
  deny.onchange = () => {
    usePhoneSettings.setState({ notifications: !deny.checked });
    void catchUp();
  };

  const denyCamera = element<HTMLInputElement>('deny-camera');
  denyCamera.checked = !!usePhoneSettings.getState().cameraDenied;
  denyCamera.onchange = () => usePhoneSettings.setState({ cameraDenied: denyCamera.checked });

  const largeText = element<HTMLInputElement>('large-text');
  largeText.checked = usePhoneSettings.getState().textScale > 1;
  largeText.onchange = () => usePhoneSettings.setState({ textScale: largeText.checked ? 2 : 1 });
}
