import { followAppState, setAppLock, startLock, unlock, useLock } from '@/stores/lock';
import { ports } from '@/stores/ports';
import { currentRecords, replaceRecords } from '@/stores/records';
import { yieldToUi } from '@/stores/yieldToUi';
import { recordsWith } from '../support/builders';
import { launchPhone } from '../support/phone';

let stopLock;
afterEach(() => stopLock());

const isOpen = () => useLock.getState().admitted;

async function open({ appLock = true, appState = 'active', ...lock } = {}) {
  const phone = await launchPhone({ records: recordsWith({ device: { appLock } }) });
  Object.assign(phone.screenLock, lock);
  stopLock = startLock(appState);
  await yieldToUi();
  return phone;
}

async function pass(...appStates) {
  appStates.forEach(followAppState);
  await yieldToUi();
}

test('while off, it asks nothing and hides nothing', async () => {
  const { screenLock } = await open({ appLock: false });
  await pass('background', 'active');
  expect(screenLock).toMatchObject({ prompts: [], hiddenInAppSwitcher: false });
});

test('it asks at launch and again after each departure', async () => {
  const { screenLock } = await open();
  expect(isOpen()).toBe(true);
  await pass('inactive', 'background');
  expect(isOpen()).toBe(false);
  await pass('active');
  expect(isOpen()).toBe(true);
  expect(screenLock.prompts).toHaveLength(2);
});

test('a launch in the background waits for the foreground', async () => {
  const { screenLock } = await open({ appState: 'background' });
  expect(screenLock.prompts).toEqual([]);
  await pass('active');
  expect(isOpen()).toBe(true);
});

test('a look at the app switcher covers the app without locking it', async () => {
  const { screenLock } = await open();
  await pass('inactive');
  expect(useLock.getState()).toMatchObject({ away: true, admitted: true });
  await pass('active');
  expect(useLock.getState().away).toBe(false);
  expect(screenLock.prompts).toHaveLength(1);
});

describe.each(['inactive', 'background'])('a prompt that makes the app %s', (appState) => {
  test.each([true, false])('is not shown again after the answer %s', async (recognised) => {
    const { screenLock } = await open({ answer: () => pass(appState).then(() => recognised) });
    await yieldToUi();
    await pass('active');
    expect(isOpen()).toBe(recognised);
    expect(screenLock.prompts).toHaveLength(1);
  });
});

test('a prompt that breaks keeps the lock shut, and can be tried again', async () => {
  const { screenLock } = await open({ answer: () => Promise.reject(new Error('No activity')) });
  expect(isOpen()).toBe(false);
  screenLock.answer = () => true;
  await Promise.all([unlock(), unlock()]);
  expect(isOpen()).toBe(true);
  expect(screenLock.prompts).toHaveLength(2);
});

describe('a prompt that is lost as the user leaves', () => {
  const unanswered = () => new Promise(() => undefined);

  test.each([true, false])('gives way to Unlock, answered %s', async (recognised) => {
    const { screenLock } = await open({ answer: unanswered });
    await pass('background', 'active');
    expect(isOpen()).toBe(false);
    // The lost prompt ends while the new one is up, which then goes to the passcode screen.
    screenLock.answer = async () => {
      await yieldToUi();
      await pass('background', 'active');
      return recognised;
    };
    await unlock();
    expect(isOpen()).toBe(recognised);
    expect(screenLock.prompts).toHaveLength(2);
  });

  test('does not stop the lock from being turned on', async () => {
    const { screenLock } = await open({ appLock: false, answer: unanswered });
    void setAppLock(true);
    await pass('background', 'active');
    screenLock.answer = () => true;
    await setAppLock(true);
    expect(currentRecords().device.appLock).toBe(true);
  });
});

test('it opens once the passcode is removed, and locks again once there is one', async () => {
  const { screenLock } = await open({ available: false, answer: () => false });
  expect(isOpen()).toBe(true);
  screenLock.available = true;
  await pass('background', 'active');
  expect(isOpen()).toBe(false);
});

test('recovered records that have the lock on ask for the owner', async () => {
  const { screenLock } = await open({ appLock: false, answer: () => false });
  await replaceRecords(recordsWith({ device: { appLock: true } }));
  await yieldToUi();
  expect(screenLock).toMatchObject({ prompts: ['Unlock Daykeep'], hiddenInAppSwitcher: true });
  expect(isOpen()).toBe(false);
});

test.each([
  ['on, for the owner', false, {}, true],
  ['on, for a stranger', false, { answer: () => false }, false],
  ['on, without a passcode', false, { available: false }, false],
  ['off, for the owner', true, {}, false],
  ['off, for a stranger', true, { answer: () => false }, true],
  ['off, without a passcode', true, { available: false }, false],
])('turning it %s', async (_name, appLock, lock, endsOn) => {
  const { screenLock } = await open({ appLock, ...lock });
  await setAppLock(!appLock);
  expect(currentRecords().device.appLock).toBe(endsOn);
  expect(screenLock.hiddenInAppSwitcher).toBe(endsOn);
});

describe('the app’s own dialogs', () => {
  test.each([
    ['2027-01-08T13:52', true],
    ['2027-01-08T13:53', false],
    ['2027-01-08T13:00', false],
  ])('after a picker from 13:50 until %s, open is %s', async (until, staysOpen) => {
    const phone = await open();
    phone.screenLock.answer = () => false;
    phone.exchange.pick = () => pass('background').then(() => phone.advanceTo(until));
    await ports().exchange.pick();
    await pass('active');
    expect(isOpen()).toBe(staysOpen);
  });

  test.each(['share', 'open', 'pick'])('leaving just after %s has closed locks', async (way) => {
    const phone = await open();
    phone.exchange[way] = async () => undefined;
    await ports().exchange[way]();
    await pass('background');
    expect(isOpen()).toBe(false);
  });

  test('an iPhone that is left with the share sheet open locks', async () => {
    const phone = await open();
    phone.exchange.share = () => pass('inactive', 'background');
    await ports().exchange.share();
    expect(isOpen()).toBe(false);
  });

  test('an iPhone that is left just after printing locks', async () => {
    await open();
    await ports().printer.print('<p>Report</p>');
    await pass('inactive', 'background');
    expect(isOpen()).toBe(false);
  });

  test('none opens over the lock', async () => {
    const phone = await open({ answer: () => false });
    const share = (phone.exchange.share = jest.fn());
    const sharing = ports().exchange.share('cache/backup.json', 'application/json');
    await unlock();
    expect(share).not.toHaveBeenCalled();
    phone.screenLock.answer = () => true;
    await Promise.all([unlock(), sharing]);
    expect(share).toHaveBeenCalledWith('cache/backup.json', 'application/json');
  });

  test('a print dialog that appears after its call has ended excuses one departure', async () => {
    const phone = await open();
    phone.screenLock.answer = () => false;
    await ports().printer.print('<p>Report</p>');
    await pass('background', 'active');
    expect(isOpen()).toBe(true);
    await pass('background', 'active');
    expect(isOpen()).toBe(false);
  });
});
