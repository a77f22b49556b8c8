import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

// Longer than a double tap, shorter than reading a name.
const SHIELD_TIME = 400;
const NEVER = Symbol('never');

interface Props {
  /** Taps are swallowed for a moment each time this changes. */
  after: unknown;
  fromStart?: boolean;
  onLift?(): void;
}

/** Keeps a tap that was meant for the last screen from landing on the one that replaced it. */
export function TapShield({ after, fromStart, onLift }: Props): ReactElement | null {
  const [liftedFor, setLiftedFor] = useState(fromStart ? NEVER : after);
  const isUp = liftedFor !== after;
  const lift = useEffectEvent(() => {
    setLiftedFor(() => after);
    onLift?.();
  });

  useEffect(() => {
    const timer = isUp ? setTimeout(lift, SHIELD_TIME) : undefined;
    return () => clearTimeout(timer);
  }, [after, isUp]);

  return isUp ? (
    <View
      testID="tap-shield"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
    />
  ) : null;
}
