import { addHours } from 'date-fns/addHours';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ChoiceGroup } from '@/components/controls/ChoiceGroup';
import { FieldCard } from '@/components/controls/FieldCard';
import { Sheet } from '@/components/layout/Sheet';
import { reminderKindSchema } from '@/domain/routine/reminders';
import { watchActivitySchema } from '@/domain/watch/contract';

import { devControls } from './devControls';
import { TEST_LOGINS } from '../backend/devBackends';
import type { DevSettings } from '../fakes/devSettings';
import { SCENARIOS } from '../scenarios/scenarios';

const { settings, services, backends, restart, loadScenario } = devControls;

const CLOCK_STEP_HOURS = { '−1 day': -24, '−1 h': -1, '+1 h': 1, '+1 day': 24, '+30 days': 720 };

export function DevMenu({ onClose }: { onClose: () => void }): ReactNode {
  const state = useStore(settings);
  const now = services.clock.getCurrentTime();
  const scheduled = [...services.notifier.scheduledReminders.values()];

  function renderCommands(
    label: string,
    commands: [string, () => unknown][],
    hint?: string,
  ): ReactNode {
    return (
      <FieldCard label={label} hint={hint}>
        <ChoiceGroup
          label={label}
          choices={commands.map(([name, run]) => ({ label: name, value: run }))}
          value={null}
          onChange={(run) => {
            onClose();
            run();
          }}
        />
      </FieldCard>
    );
  }

  function renderSetting<Key extends keyof DevSettings>(
    key: Key,
    values: (DevSettings[Key] & string)[],
  ): ReactNode {
    return (
      <FieldCard label={key}>
        <ChoiceGroup<DevSettings[Key]>
          label={key}
          choices={values.map((value) => ({ label: value, value }))}
          value={state[key]}
          onChange={(value) => settings.setState({ [key]: value })}
        />
      </FieldCard>
    );
  }

  function setTime(time: Date): Promise<void> {
    return restart(async () => services.clock.setTime(time));
  }

  return (
    <Sheet title="Dev menu" onClose={onClose}>
      {renderCommands(
        'Scenario',
        [
          ['freshInstall', () => loadScenario(null)],
          ...Object.entries(SCENARIOS).map(([name, scenario]): [string, () => unknown] => [
            name,
            () => loadScenario(scenario),
          ]),
        ],
        'Replaces all data.',
      )}
      {renderCommands(
        'Clock',
        [
          ...Object.entries(CLOCK_STEP_HOURS).map(([name, hours]): [string, () => unknown] => [
            name,
            () => setTime(addHours(now, hours)),
          ]),
          ['Real time', () => setTime(new Date())],
        ],
        now.toLocaleString(),
      )}
      {renderCommands(
        'Tap a reminder',
        reminderKindSchema.options.map((kind) => [kind, () => services.notifier.simulateTap(kind)]),
        `Scheduled: ${scheduled.map(({ kind, time }) => `${kind} ${time}`).join(', ') || 'none'}`,
      )}
      {renderSetting('watchStatus', ['noWatch', 'appNotInstalled', 'outOfRange', 'connected'])}
      {renderCommands(
        'Do on the watch',
        watchActivitySchema.options.map((kind) => [kind, () => services.watch.sendCommand(kind)]),
        'Set watchStatus to connected first.',
      )}
      {renderCommands('App', [
        ['Restart', () => restart()],
        ['Remove subscription', () => restart(async () => settings.setState({ purchase: null }))],
      ])}
      {renderCommands(
        'Test login',
        TEST_LOGINS.map((name) => [name, () => restart(() => backends.signInTestUser(name))]),
      )}
      {renderCommands(
        'Backend',
        (['dev', 'fake', 'none'] as const).map((backend) => [
          backend,
          () => restart(async () => settings.setState({ backend })),
        ]),
        `Now: ${state.backend}`,
      )}
      {renderSetting('network', ['online', 'offline', 'timeout', 'serverFault', 'pending'])}
      {renderSetting('billingBehavior', [
        'succeed',
        'cancel',
        'fail',
        'pending',
        'offline',
        'noOffers',
      ])}
      {renderSetting('notificationPermission', ['undetermined', 'granted', 'denied'])}
      {renderSetting('healthAccess', ['granted', 'denied', 'unavailable', 'updateRequired'])}
      {renderSetting('healthData', ['nights', 'lowOxygen', 'slow', 'none', 'fail'])}
      {renderSetting('storageFault', ['none', 'writes', 'reads'])}
    </Sheet>
  );
}
