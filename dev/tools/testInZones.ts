import { execSync } from 'node:child_process';

// West and east of UTC, a half-hour offset, and summer time in the other half of the year.
const ZONES = ['America/Los_Angeles', 'Europe/Berlin', 'Asia/Kolkata', 'Pacific/Auckland'];

for (const TZ of ZONES) {
  console.log(`Rule tests with the process in ${TZ}`);
  execSync('npx jest --selectProjects logic --testPathPattern test/rules --reporters summary', {
    stdio: 'inherit',
    env: { ...process.env, TZ },
  });
}
