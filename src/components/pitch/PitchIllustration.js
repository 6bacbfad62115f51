import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { Ball, getBallPosition, getChevronPosition, SwipeChevron } from './Ball';
import { getGoalPosition, Goal } from './Goal';
import { Pitch } from './Pitch';
import { getPitchGeometry } from './pitchGeometry';

export function PitchIllustration({ width, height }) {
  const geometry = getPitchGeometry({ width, height });
  return (
    <View style={styles.frame}>
      <Pitch width={width} height={height} variant="outdoor" />
      <View style={getGoalPosition(geometry)}>
        <Goal geometry={geometry} />
      </View>
      <View style={getChevronPosition(geometry)}>
        <SwipeChevron width={geometry.ballRadius} />
      </View>
      <View style={getBallPosition(geometry)}>
        <Ball radius={geometry.ballRadius} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADII.panel + 4, overflow: 'hidden' },
});
