import { useTranslation } from 'react-i18next';

import { useDoubleTapGuard } from '../hooks/useDoubleTapGuard';
import { useMatchCommand } from '../hooks/useMatchCommand';
import { getPeriodText } from '../i18n/periodText';
import { hasPeriodRunOut, isRunning } from '../match/clock';
import { clockPaused, clockStarted } from '../redux/matchCommands';
import { playTapHaptic } from './haptics';
import { PillButton } from './PillButton';

const LATE_PAUSE_MS = 1000;

/** Returns whether Pause turned into Start so recently that a tap was still meant as Pause. */
function hasJustRunOut(match, nowMs) {
  const hasRunOut = match.state === 'break' && hasPeriodRunOut(match);
  return hasRunOut && Math.abs(nowMs - match.stoppedAtMs) < LATE_PAUSE_MS;
}

function getLabel(t, match, namesPeriod) {
  if (match.state === 'running') {
    return t('live.pause');
  }
  if (match.state === 'paused') {
    return t('live.resume');
  }
  const nextPeriod = match.currentPeriod + (match.state === 'break' ? 1 : 0);
  return namesPeriod ? getPeriodText(match, nextPeriod, 'start') : t('live.start');
}

/** Start, Pause or Resume. `namesPeriod` gives "Start 3rd quarter" in place of "Start". */
export function ClockButton({ match, namesPeriod = false, ...buttonProps }) {
  const { t } = useTranslation();
  const dispatchCommand = useMatchCommand(match.id);
  const toggleClock = useDoubleTapGuard(() => {
    if (!hasJustRunOut(match, Date.now())) {
      dispatchCommand(isRunning(match) ? clockPaused : clockStarted);
      playTapHaptic();
    }
  });

  return (
    <PillButton
      label={getLabel(t, match, namesPeriod)}
      icon={isRunning(match) ? 'pause' : 'play'}
      isDense
      onPress={toggleClock}
      {...buttonProps}
    />
  );
}
