import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ChoiceRound, Move } from '@/domain/rounds/round';
import { COLORS, TONES, type Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/metrics';

import { COUNT_ANSWERS, getBox, getNumberId } from './boardLayout';
import { getAnswerIds, isAnswerShown, type BoardProps } from './boardProps';
import { ChoiceOption } from './ChoiceOption';
import { WagonTrain } from './WagonTrain';
import { ChildText } from '../../common/child/ChildText';
import { ItemPicture } from '../../common/ItemPicture';

const NUMBER_TONES = [TONES.red, TONES.orange, TONES.green, TONES.teal, TONES.blue, TONES.purple];

interface Option {
  id: string;
  label: string;
  move: Move;
  tone?: Tone;
  renderFace(size: number): ReactNode;
}

function NumberFace({ value, size }: { value: number; size: number }): ReactElement {
  const dotSize = size * 0.1;
  return (
    <>
      <ChildText size={size * 0.5} color={COLORS.white}>
        {value}
      </ChildText>
      <View style={[styles.dots, { gap: dotSize * 0.35, marginBottom: dotSize * 0.6 }]}>
        {COUNT_ANSWERS.slice(0, value).map((dot) => (
          <View key={dot} style={[styles.dot, { width: dotSize, height: dotSize }]} />
        ))}
      </View>
    </>
  );
}

function getOptions({ payload }: ChoiceRound): Option[] {
  if ('options' in payload) {
    return payload.options.map((item) => ({
      id: item.id,
      label: item.word,
      move: { kind: 'picture', itemId: item.id },
      renderFace: (size) => <ItemPicture uri={item.imageUri} size={size * 0.76} />,
    }));
  }
  return COUNT_ANSWERS.map((value, index) => ({
    id: getNumberId(value),
    label: String(value),
    move: { kind: 'number', value },
    tone: NUMBER_TONES[index],
    renderFace: (size) => <NumberFace value={value} size={size} />,
  }));
}

export function ChoiceBoard({
  round,
  turn,
  layout,
  onMove,
}: BoardProps<ChoiceRound>): ReactElement {
  const [answerId] = getAnswerIds(turn);
  return (
    <>
      <WagonTrain
        key={turn.id}
        round={round}
        box={layout.wagonRow}
        isAnswerShown={isAnswerShown(turn)}
      />
      {getOptions(round).map(({ id, label, move, tone, renderFace }) => (
        <ChoiceOption
          key={`${turn.id}:${id}`}
          label={label}
          box={getBox(layout, id)}
          tone={tone}
          isGlowing={id === answerId && isAnswerShown(turn)}
          isDimmed={id !== answerId && turn.state.status !== 'open'}
          onChoose={() => onMove(move)}
        >
          {renderFace(getBox(layout, id).width)}
        </ChoiceOption>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row' },
  dot: { borderRadius: RADIUS.pill, backgroundColor: COLORS.white },
});
