import { fireEvent, screen } from '@testing-library/react-native';

import { askCoach } from '@/stores/coach/askCoach';
import { MAX_EXCHANGES_PER_MONTH, putExchange } from '@/stores/coach/chatHistory';
import { updateProfile } from '@/stores/profile/profile';
import { startHeadlessApp } from '@dev/scenarios/seedScenario';
import {
  openCoach,
  openLastReview,
  sendQuestion,
  turnOnCloudMode,
} from '@tests/support/coachSteps';
import { advanceTime, launchApp, press } from '@tests/support/phoneApp';

async function launchCoach(options = {}) {
  const app = await launchApp({ scenario: { dayCount: 5 }, ...options });
  await openCoach();
  return app;
}

describe('chat', () => {
  test('a suggested question is answered on the phone', async () => {
    await launchCoach();
    await press('How did I sleep?');
    expect(await screen.findByTestId('coach-reply')).toHaveTextContent(
      /^Last night you scored \d+.*On this phone$/,
    );
  });

  test('the chat survives a restart', async () => {
    const { restart } = await launchCoach();
    await sendQuestion('are naps bad');
    await restart();
    await openCoach();
    expect(await screen.findByText('are naps bad')).toBeOnTheScreen();
  });

  test('an older month is shown on request', async () => {
    const { setTime } = await launchCoach();
    for (const month of ['01', '02', '03']) {
      setTime(`2027-${month}-11T09:00`);
      await sendQuestion(`question of month ${month}`);
    }
    await press('Show earlier messages');
    expect(await screen.findByText('question of month 01')).toBeOnTheScreen();
  });

  test('a full month states its limit', async () => {
    const { services, restart } = await launchApp();
    const context = await startHeadlessApp(services);
    const exchange = await askCoach(context, { id: '0', text: 'hi' });
    await context.database.runTransaction(async (transaction) => {
      for (let index = 1; index < MAX_EXCHANGES_PER_MONTH; index += 1) {
        await putExchange(transaction, { ...exchange, id: String(index) });
      }
    });
    await restart();
    await openCoach();
    expect(await screen.findByText(/keeps your latest 200 questions/)).toBeOnTheScreen();
  });

  test('clearing returns to the welcome', async () => {
    await launchCoach();
    await sendQuestion('are naps bad');
    await press('Clear chat');
    await press('Delete messages');
    expect(await screen.findByRole('heading', { name: 'Ask about your sleep' })).toBeOnTheScreen();
  });

  test('a blank message cannot be sent', async () => {
    await launchCoach();
    await fireEvent.changeText(screen.getByPlaceholderText('Ask about your sleep'), '  ');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test("the input is limited to the parser's length", async () => {
    await launchCoach();
    expect(screen.getByPlaceholderText('Ask about your sleep')).toHaveProp('maxLength', 300);
  });

  test('a message that did not save is answered on retry', async () => {
    const { settings } = await launchCoach();
    settings.setState({ storageFault: 'writes' });
    await sendQuestion('are naps bad');
    settings.setState({ storageFault: 'none' });
    await press('Try again');
    expect(await screen.findByTestId('coach-reply')).toHaveTextContent(/A short nap/);
  });

  test('a message about self-harm gets help even when it cannot be saved', async () => {
    const { settings } = await launchCoach();
    settings.setState({ storageFault: 'writes' });
    await sendQuestion('i want to kill myself');
    expect(await screen.findByRole('button', { name: 'Find a helpline' })).toBeOnTheScreen();
  });
});

describe('cloud mode', () => {
  test('the consent sheet shows the request that is then sent', async () => {
    const { services } = await launchCoach();
    await press('Cloud');
    await press('Show the full request');
    const shownPrompt = JSON.parse(screen.getByTestId('cloud-payload').props.children);
    await press('Turn on cloud mode');
    await sendQuestion('Is coffee hurting my sleep?');
    expect(services.backend.calls[0].request.prompt).toEqual(shownPrompt);
  });

  test('declining consent stays on the phone', async () => {
    await launchCoach();
    await press('Cloud');
    await press('Stay on this phone');
    expect(screen.getByRole('tab', { name: 'On phone' })).toBeSelected();
  });

  test('consent is asked once', async () => {
    await launchCoach();
    await turnOnCloudMode();
    await press('On phone');
    await press('Cloud');
    expect(await screen.findByText('3 cloud replies left this week')).toBeOnTheScreen();
  });

  test('a user under 18 cannot turn it on', async () => {
    const { services, restart } = await launchApp();
    await updateProfile(await startHeadlessApp(services), { birthYear: 2010 });
    await restart();
    await openCoach();
    await press('Cloud');
    expect(await screen.findByText(/^The cloud coach is for ages 18 and up/)).toBeOnTheScreen();
  });

  test('a reply lowers the count of replies left', async () => {
    await launchCoach();
    await turnOnCloudMode();
    await sendQuestion('how did I sleep');
    expect(await screen.findByText('2 cloud replies left this week')).toBeOnTheScreen();
  });

  test('a pending reply shows the typing state and no reply', async () => {
    await launchCoach({ settings: { network: 'pending' } });
    await turnOnCloudMode();
    await sendQuestion('how did I sleep');
    expect(screen.getByLabelText('The coach is writing')).toBeOnTheScreen();
    expect(screen.queryByTestId('coach-reply')).toBeNull();
  });

  test('a spent allowance offers Premium', async () => {
    const { services } = await launchCoach();
    services.backend.handlers.coachReply = () => ({ data: { text: null, renewalTimes: [] } });
    await turnOnCloudMode();
    await sendQuestion('how did I sleep');
    await press('Get unlimited replies');
    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });

  test('Settings turns it off', async () => {
    await launchCoach();
    await turnOnCloudMode();
    await press('Today');
    await press('Settings');
    await fireEvent(await screen.findByLabelText('Cloud coach'), 'valueChange', false);
    expect(await screen.findByText('Off. Replies are written on this phone.')).toBeOnTheScreen();
  });
});

describe('the brief in cloud mode', () => {
  test('is upgraded for a premium user', async () => {
    await launchCoach({ isPremium: true });
    await turnOnCloudMode();
    await openLastReview();
    expect(await screen.findByText('Cloud · Gemini')).toBeOnTheScreen();
  });

  test("does not spend a free user's allowance by itself", async () => {
    const { services } = await launchCoach();
    await turnOnCloudMode();
    await openLastReview();
    await advanceTime(1000);
    expect(services.backend.calls).toEqual([]);
  });
});
