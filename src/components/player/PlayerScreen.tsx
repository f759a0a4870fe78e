import { useEffect, useEffectEvent, useLayoutEffect, type ReactElement } from 'react';

import { useAppNavigation, type ScreenProps } from '@/hooks/useAppNavigation';
import { useChildLayout, type ChildLayout } from '@/hooks/useChildLayout';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useStores, useStoreValue } from '@/hooks/useStores';
import { SPACING } from '@/theme/metrics';

import { Board } from './boards/Board';
import { Celebration } from './Celebration';
import { LeaveDialog } from './LeaveDialog';
import { PlayerTopBar } from './PlayerTopBar';
import { Stage } from './Stage';
import { Scene } from '../common/child/Scene';
import { RAILS_HEIGHT } from '../common/child/TiledLayer';
import type { Box } from '../common/placement';

function getRailY({ height, scale, topBarBottom }: ChildLayout): number {
  return Math.round(Math.max(height * 0.36, topBarBottom + 160 * scale));
}

/** The ground between the rails and the foreground scenery. */
function getBoardArea(layout: ChildLayout): Box {
  const { width, height, insets, scale } = layout;
  const top = getRailY(layout) + (RAILS_HEIGHT + SPACING.md) * scale;
  const bottom = height - Math.max(insets.bottom + SPACING.sm, 44 * scale);
  return { x: 0, y: (top + bottom) / 2, width: width - 2 * 20 * scale, height: bottom - top };
}

export function PlayerScreen({ route: { params } }: ScreenProps<'Player'>): ReactElement {
  const navigation = useAppNavigation();
  const { play, speech } = useStores();
  const phase = useStoreValue('play', (state) => state.phase);
  const sceneId = useStoreValue('play', (state) => state.sceneId);
  const layout = useChildLayout();
  const leaveGuard = useLeaveGuard(phase.name === 'turn' || phase.name === 'celebration');

  useLayoutEffect(() => {
    const { startStation, startPractice, stopPlay } = play.getState();
    const hasStarted =
      'stationId' in params ? startStation(params.stationId) : startPractice(params.practicePlan);
    if (!hasStarted) navigation.goBack();
    return stopPlay;
  }, [params, play, navigation]);

  const showResult = useEffectEvent((starCount: number | null) => {
    leaveGuard.allowLeave();
    speech.getState().playEffect(starCount === null ? 'fanfare' : 'whistle');
    navigation.replace('StationComplete', { sceneId, starCount });
  });
  useEffect(() => {
    if (phase.name === 'complete') showResult(phase.starCount);
  }, [phase]);

  const railY = getRailY(layout);
  const area = getBoardArea(layout);
  return (
    <Scene sceneId={sceneId} railY={railY}>
      <Stage phase={phase} railY={railY} />
      <PlayerTopBar turn={phase.name === 'turn' ? phase.turn : null} />
      {phase.name === 'turn' && <Board turn={phase.turn} area={area} />}
      {phase.name === 'celebration' && <Celebration {...phase} area={area} />}
      {leaveGuard.isAsking && (
        <LeaveDialog onLeave={leaveGuard.confirmLeave} onStay={leaveGuard.cancelLeave} />
      )}
    </Scene>
  );
}
