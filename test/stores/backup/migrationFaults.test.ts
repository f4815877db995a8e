import { SCHEMA_VERSION } from '@/rules/migrations/migrate';
import { currentRecords } from '@/stores/records';
import { values } from '../../fixtures/store-v1.json';
import { plainRecords } from '../../support/backups';
import { FAULTS, faultyPorts } from '../../support/faultyPhone';
import { createPhone } from '../../support/phone';

test.each(FAULTS)(
  'migrating a version 1 store loses nothing at any step that %s',
  async (fault) => {
    const unharmed = await createPhone();
    unharmed.storage.values = new Map(Object.entries(values));
    await unharmed.launch();
    const expected = plainRecords(currentRecords());
    for (let step = 0, lastStep = 1; step <= lastStep; step++) {
      const ports = faultyPorts();
      const phone = await createPhone(ports);
      for (const [key, value] of Object.entries(values))
        ports.storage.disk.set(key, Buffer.from(value));
      ports.steps.spoil(step, fault);
      await phone.launch();
      lastStep = ports.steps.count;
      ports.endProcess();
      await phone.launch();
      expect(plainRecords(currentRecords())).toEqual(expected);
      expect(JSON.parse(ports.storage.disk.get('daykeep/root')).version).toBe(SCHEMA_VERSION);
    }
  },
);
