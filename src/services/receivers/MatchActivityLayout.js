import { HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityHidden,
  accessibilityLabel,
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';

/**
 * The 'widget' directive compiles this function to a string that the widget extension evaluates,
 * with the @expo/ui imports as globals. It can use nothing else from outside its body.
 */
export function MatchActivityLayout(props, environment) {
  'widget';

  const WHITE = '#FFFFFF';
  const MAX_COUNT_UP_MS = 12 * 60 * 60 * 1000;
  const CARD_SYMBOLS = { green: 'triangle', yellow: 'square' };
  const PHASE_SYMBOLS = {
    ready: 'play.fill',
    running: 'stopwatch.fill',
    paused: 'pause.fill',
    break: 'hourglass',
    timeUp: 'bell.fill',
  };

  const { home, away } = props;
  const view = environment.isStale ? props.stale : props.current;
  const { colors } = view;

  function createTextModifiers(size, weight, color) {
    return [
      font({ size, weight }),
      monospacedDigit(),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
  }

  // A system timer takes all the width that it is offered, so each timer has a fixed frame.
  function renderTimer(timer, size, color, alignment) {
    const modifiers = createTextModifiers(size, 'bold', color).concat([
      multilineTextAlignment(alignment),
      frame({ width: size * 3.1, alignment }),
    ]);
    if (timer.mode === 'fixed') {
      return <Text modifiers={modifiers}>{timer.text}</Text>;
    }
    const countsDown = timer.mode === 'count_down';
    const endMs = countsDown ? timer.endMs : timer.startMs + MAX_COUNT_UP_MS;
    return (
      <Text
        timerInterval={{ lower: new Date(timer.startMs), upper: new Date(endMs) }}
        countsDown={countsDown}
        modifiers={modifiers}
      />
    );
  }

  function renderClock(size, color, alignment) {
    if (view.timer.mode !== 'count_up') {
      return renderTimer(view.timer, size, color, alignment);
    }
    return (
      <HStack spacing={0} modifiers={[accessibilityElement('combine')]}>
        <Text modifiers={createTextModifiers(size * 0.82, 'bold', color)}>+</Text>
        {renderTimer(view.timer, size * 0.82, color, 'leading')}
      </HStack>
    );
  }

  function renderCaption(size, color) {
    return (
      <HStack spacing={5}>
        <Image
          systemName={PHASE_SYMBOLS[view.phase]}
          size={size - 2}
          color={color}
          modifiers={[accessibilityHidden()]}
        />
        <Text modifiers={createTextModifiers(size, 'semibold', color)}>{view.caption}</Text>
      </HStack>
    );
  }

  // The outline keeps a shirt or a card visible on a background of its own colour.
  function renderSymbol(name, size, fillColor, outlineColor) {
    return (
      <ZStack modifiers={[accessibilityHidden()]}>
        <Image systemName={name + '.fill'} size={size} color={fillColor} />
        <Image systemName={name} size={size} color={outlineColor} />
      </ZStack>
    );
  }

  function renderTeam(team, color) {
    return (
      <HStack spacing={6} modifiers={[accessibilityElement('combine')]}>
        {renderSymbol('tshirt', 15, team.colour, color)}
        <Text modifiers={createTextModifiers(16, 'semibold', color)}>{team.name}</Text>
        <Spacer minLength={0} />
        <Text modifiers={createTextModifiers(24, 'bold', color)}>{team.score}</Text>
      </HStack>
    );
  }

  function renderCard(card, color) {
    return (
      <HStack key={card.id} spacing={5} modifiers={[accessibilityElement('combine')]}>
        {renderSymbol(CARD_SYMBOLS[card.colour], 13, card.fill, color)}
        <Text modifiers={createTextModifiers(13, 'medium', color)}>{card.label}</Text>
        {renderTimer(card.timer, 14, color, 'leading')}
      </HStack>
    );
  }

  function renderScoreboard(clockColor, textColor, modifiers) {
    return (
      <VStack alignment="leading" spacing={4} modifiers={modifiers}>
        {renderCaption(15, clockColor)}
        <HStack spacing={12}>
          {renderClock(46, clockColor, 'leading')}
          <VStack spacing={0}>
            {renderTeam(home, textColor)}
            {renderTeam(away, textColor)}
          </VStack>
        </HStack>
        {view.cards.length > 0 && (
          <HStack spacing={8}>{view.cards.map((card) => renderCard(card, textColor))}</HStack>
        )}
      </VStack>
    );
  }

  function renderScore(size, color) {
    const label = home.name + ' ' + home.score + ', ' + away.name + ' ' + away.score;
    return (
      <Text modifiers={createTextModifiers(size, 'bold', color).concat(accessibilityLabel(label))}>
        {home.score + '–' + away.score}
      </Text>
    );
  }

  const backgroundTint = activityBackgroundTint(colors.background);
  return {
    banner: renderScoreboard(colors.text, colors.text, [padding({ all: 14 }), backgroundTint]),
    bannerSmall: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 8 }), backgroundTint]}>
        {renderCaption(13, colors.text)}
        <HStack spacing={4}>
          {renderClock(28, colors.text, 'leading')}
          <Spacer minLength={0} />
          {renderScore(22, colors.text)}
        </HStack>
      </VStack>
    ),
    compactLeading: renderScore(15, WHITE),
    compactTrailing: renderClock(15, colors.onBlack, 'trailing'),
    minimal: renderClock(11, colors.onBlack, 'center'),
    expandedBottom: renderScoreboard(colors.onBlack, WHITE, [padding({ horizontal: 8 })]),
  };
}
