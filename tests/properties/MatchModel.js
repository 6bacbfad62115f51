/**
 * The expected behaviour of one match. It shares no code with src/match, and it counts
 * milliseconds as they pass where the app subtracts timestamps.
 */
export class MatchModel {
  state = 'ready';
  period = 1;
  elapsedMs = 0;
  // The reading at the last Start or adjustment.
  savedElapsedMs = 0;
  hasStarted = false;
  stateBeforeFinish = null;
  stoppedForMs = 0;
  cornerRemainingMs = null;
  // Goals, corrections and cards in order of entry: `{ id, team, delta, cancelledId?, card? }`.
  entries = [];

  constructor(format) {
    this.format = format;
  }

  getRemainingMs() {
    return this.format.periodSeconds * 1000 - this.elapsedMs;
  }

  getMinute() {
    const earlierMs = (this.period - 1) * this.format.periodSeconds * 1000;
    return Math.ceil((earlierMs + this.elapsedMs) / 60_000);
  }

  getGoalCount(team) {
    const teamEntries = this.entries.filter((entry) => entry.team === team);
    return teamEntries.reduce((total, entry) => total + entry.delta, 0);
  }

  getCards() {
    return this.entries.filter((entry) => entry.card).map((entry) => entry.card);
  }

  getCardRemainingMs({ durationMs, servedMs }) {
    const isOver = durationMs === null || this.state === 'finished';
    return isOver ? 0 : Math.max(durationMs - Math.max(servedMs, 0), 0);
  }

  isInPeriod() {
    return this.state === 'running' || this.state === 'paused';
  }

  isLastPeriod() {
    return this.period === this.format.periodCount;
  }

  addPlay(playedMs) {
    this.elapsedMs += playedMs;
    this.getCards().forEach((card) => (card.servedMs += playedMs));
  }

  restartUnservedCards() {
    this.getCards().forEach((card) => (card.servedMs = Math.max(card.servedMs, 0)));
  }

  stopClock(state) {
    this.state = state;
    this.stoppedForMs = 0;
  }

  /** Moves the device time by `durationMs`, which is negative when the time is set back. */
  passTime(durationMs) {
    const remainingMs = this.getRemainingMs();
    if (this.state === 'running' && durationMs > remainingMs) {
      this.passTime(remainingMs);
      this.passTime(durationMs - remainingMs);
      return;
    }
    if (this.cornerRemainingMs !== null) {
      this.cornerRemainingMs -= durationMs;
    }
    if (this.state !== 'running') {
      this.stoppedForMs += durationMs;
    } else if (this.elapsedMs + durationMs < this.savedElapsedMs) {
      this.addPlay(this.savedElapsedMs - this.elapsedMs);
      this.stopClock('paused');
    } else if (durationMs < remainingMs) {
      this.addPlay(durationMs);
      this.restartUnservedCards();
    } else {
      this.addPlay(remainingMs);
      this.endPeriod();
    }
  }

  updateFormat(format) {
    const { breakSeconds, halfTimeBreakSeconds } = format;
    this.format = this.hasStarted ? { ...this.format, breakSeconds, halfTimeBreakSeconds } : format;
  }

  start() {
    if (this.state === 'running' || this.state === 'finished') {
      return;
    }
    if (this.state === 'break') {
      this.period += 1;
      this.elapsedMs = 0;
    }
    this.state = 'running';
    this.hasStarted = true;
    this.savedElapsedMs = this.elapsedMs;
    this.restartUnservedCards();
  }

  pause() {
    if (this.state === 'running') {
      this.stopClock('paused');
    }
  }

  adjustClock(offsetMs) {
    const maxOffsetMs = Math.max(this.getRemainingMs() - 1000, 0);
    const playedMs = Math.max(Math.min(offsetMs, maxOffsetMs), -this.elapsedMs);
    if (this.isInPeriod() && playedMs !== 0) {
      this.addPlay(playedMs);
      this.savedElapsedMs = this.elapsedMs;
      this.restartUnservedCards();
    }
  }

  endPeriod() {
    if (this.isInPeriod() && this.isLastPeriod()) {
      this.finish();
    } else if (this.isInPeriod()) {
      this.stopClock('break');
    }
  }

  finish() {
    this.stateBeforeFinish = this.isInPeriod() ? 'paused' : this.state;
    this.state = 'finished';
    if (this.cornerRemainingMs <= 0) {
      this.cornerRemainingMs = null;
    }
  }

  endMatch() {
    if (this.state !== 'finished') {
      this.finish();
      this.cornerRemainingMs = null;
    }
  }

  reopen() {
    if (this.state === 'finished' && this.stateBeforeFinish !== 'paused') {
      this.state = this.stateBeforeFinish;
    } else if (this.state === 'finished' || this.state === 'break') {
      this.addPlay(this.getRemainingMs() === 0 ? -1000 : 0);
      this.restartUnservedCards();
      this.stopClock('paused');
    }
  }

  startCorner() {
    if (this.state !== 'finished') {
      this.cornerRemainingMs = this.format.variant === 'outdoor' ? 40_000 : 30_000;
    }
  }

  addGoal(id, team) {
    this.entries.push({ id, team, delta: 1 });
  }

  cancelGoal(id, team) {
    const isCancelled = (goal) => this.entries.some((entry) => entry.cancelledId === goal.id);
    const goal = this.entries.findLast(
      (entry) => entry.team === team && entry.delta === 1 && !isCancelled(entry),
    );
    if (goal) {
      this.entries.push({ id, team, delta: -1, cancelledId: goal.id });
    }
  }

  addCard(id, team, durationMs) {
    this.entries.push({ id, team, delta: 0, card: { durationMs, servedMs: 0 } });
  }

  setCardDuration(id, durationMs) {
    const card = this.entries.find((entry) => entry.id === id)?.card;
    if (card && card.durationMs !== null) {
      card.durationMs = durationMs;
    }
  }

  deleteEntry(id) {
    this.entries = this.entries.filter((entry) => entry.id !== id && entry.cancelledId !== id);
  }

  undo(includesCards) {
    const lastEntry = this.entries.findLast((entry) => includesCards || !entry.card);
    if (lastEntry) {
      this.deleteEntry(lastEntry.id);
    }
  }

  /** Returns `[alertType, delayMs]` for each alert. A past alert has a delay of 0 or less. */
  getAlerts({ remindPaused, remindOneMinuteLeft, remindBreakOver }) {
    const { periodCount, periodSeconds, breakSeconds, halfTimeBreakSeconds } = this.format;
    const breakMs = (this.period === periodCount / 2 ? halfTimeBreakSeconds : breakSeconds) * 1000;
    const hasBreakAlert = remindBreakOver && breakMs > 0 && !this.isLastPeriod();
    const remainingMs = this.getRemainingMs();
    const fullTimeMs = this.state === 'running' && this.isLastPeriod() ? remainingMs : Infinity;
    const alerts = [];

    if (this.state === 'running') {
      alerts.push(['period_end', remainingMs]);
      if (remindOneMinuteLeft && periodSeconds > 60) {
        alerts.push(['one_minute_left', remainingMs - 60_000]);
      }
      if (hasBreakAlert) {
        alerts.push(['break_over', remainingMs + breakMs]);
      }
      for (const { durationMs, servedMs } of this.getCards()) {
        const delayMs = durationMs - servedMs;
        if (durationMs !== null && delayMs <= remainingMs && delayMs < fullTimeMs) {
          alerts.push(['card_expiry', delayMs]);
        }
      }
    }
    if (this.state === 'break' && hasBreakAlert) {
      alerts.push(['break_over', breakMs - this.stoppedForMs]);
    }
    if (this.state === 'paused' && remindPaused) {
      for (const reminderMs of [60_000, 120_000, 180_000]) {
        alerts.push(['pause_reminder', reminderMs - this.stoppedForMs]);
      }
    }
    if (this.cornerRemainingMs !== null) {
      alerts.push(['corner_warning', this.cornerRemainingMs - 10_000]);
      alerts.push(['corner_end', this.cornerRemainingMs]);
    }
    return alerts;
  }
}
