import { closeClients } from './clients';
import { clearDatabase, setServerTime } from './server';

if (!process.env.FIREBASE_EMULATOR_HUB) {
  throw new Error('FIREBASE_EMULATOR_HUB is not set. Run Jest through dev/emulators/run.ts.');
}

// A battle that UTC players accept at this time has its first night on 2027-06-02.
beforeEach(() => Promise.all([clearDatabase(), setServerTime('2027-06-01T09:00Z')]));
afterEach(closeClients);
