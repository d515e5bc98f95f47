import {shallow} from 'zustand/vanilla/shallow';
import {planReminders} from '../domain/reminders/plan';
import {
  EMPTY_PLAN,
  reminderPlanSchema,
  type PlannedReminder,
  type ReminderPlan,
} from '../types/reminders';
import type {AppState, AppStore} from './appStore';
import {REMINDERS_KEY} from './saving/keys';
import {readValues} from './saving/readValues';

/** Keeps the phone's pending reminders in step with the households. */
export function watchReminders(app: AppStore): () => void {
  let lastRun: Promise<ReminderPlan | undefined> = Promise.resolve(undefined);
  let isRunQueued = false;

  // One run at a time, and one for a whole burst of changes.
  function queueRun(): void {
    if (isRunQueued) {
      return;
    }
    isRunQueued = true;
    lastRun = lastRun.then(plan => {
      isRunQueued = false;
      // After a failure, the next change starts over from the stored plan.
      return replan(app, plan).catch(() => undefined);
    });
  }

  const stops = [
    app.services.system.onForeground(queueRun),
    app.subscribe((state, before) => {
      if (!shallow(inputsOf(state), inputsOf(before))) {
        queueRun();
      }
    }),
  ];
  queueRun();
  return () => stops.forEach(stop => stop());
}

function inputsOf(state: AppState): unknown[] {
  const {status, households, settings, today, notificationPermission} = state;
  return [
    status,
    households,
    settings,
    today,
    notificationPermission,
    isReadingBacklog(state),
  ];
}

function isReadingBacklog({sharing}: AppState): boolean {
  return [...sharing.values()].some(({progress}) => progress !== undefined);
}

async function replan(
  app: AppStore,
  known?: ReminderPlan,
): Promise<ReminderPlan | undefined> {
  if (app.getState().status !== 'ready') {
    return undefined;
  }
  // Part-way through, a room can be as low as it was a year ago.
  if (isReadingBacklog(app.getState())) {
    return known;
  }
  const previous = known ?? (await startOver(app));
  const now = app.services.clock.now();
  const plan = nextPlan(previous, app.getState(), now);

  // Saved first, so that a kill cannot make a room speak twice in a day.
  saveIfChanged(app, previous, plan);
  try {
    await carryOut(app, previous, plan, now);
    return plan;
  } catch {
    // What may never show must not count as told.
    saveIfChanged(app, plan, previous);
    return undefined;
  }
}

function nextPlan(
  previous: ReminderPlan,
  {households, settings, notificationPermission}: AppState,
  now: number,
): ReminderPlan {
  const situation = {households: [...households.values()], settings, now};
  const plan = planReminders(previous, situation);
  return notificationPermission === 'granted' ? plan : {...plan, pending: []};
}

function saveIfChanged(
  app: AppStore,
  stored: ReminderPlan,
  plan: ReminderPlan,
): void {
  const text = JSON.stringify(plan);
  if (text !== JSON.stringify(stored)) {
    app.writes.save({[REMINDERS_KEY]: text});
  }
}

/** Schedules afresh, because Android drops the alarms of a force-stopped app. */
async function startOver(app: AppStore): Promise<ReminderPlan> {
  const {reminders, clock} = app.services;
  await app.writes.settled();
  const values = await readValues(app, [REMINDERS_KEY], reminderPlanSchema);
  const stored = values.get(REMINDERS_KEY) ?? EMPTY_PLAN;
  const shown = stored.pending.filter(({at}) => at <= clock.now());
  const plan = {...stored, pending: shown};
  saveIfChanged(app, stored, plan);

  const pendingIds = await reminders.pendingIds();
  await Promise.all(pendingIds.map(id => reminders.cancel(id)));
  return plan;
}

/** Touches the scheduler only for the reminders that differ. */
async function carryOut(
  app: AppStore,
  previous: ReminderPlan,
  plan: ReminderPlan,
  now: number,
): Promise<void> {
  const {reminders} = app.services;
  const before = byId(previous.pending);
  const after = byId(plan.pending);
  for (const {id, at} of previous.pending) {
    if (at > now && !after.has(id)) {
      await reminders.cancel(id);
    }
  }
  for (const reminder of plan.pending) {
    if (!shallow(reminder, before.get(reminder.id))) {
      await reminders.schedule(reminder);
    }
  }
}

function byId(reminders: PlannedReminder[]): Map<string, PlannedReminder> {
  return new Map(reminders.map(reminder => [reminder.id, reminder]));
}
