import type { AppContext } from '../appContext';
import { quarantineReportsDocument } from './quarantine';

/** Clears the reports. The quarantined values stay in storage. */
export function acknowledgeQuarantine({ database }: AppContext): Promise<void> {
  return database.runTransaction(({ update }) => update(quarantineReportsDocument, () => []));
}
