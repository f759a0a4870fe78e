import { useState, type ReactElement } from 'react';

import { EXERCISE_NAMES } from '@/data/strings/commonStrings';
import {
  EXERCISE_DESCRIPTIONS,
  formatPlan,
  PRACTICE_STRINGS,
} from '@/data/strings/practiceStrings';
import { EXERCISE_TYPES, type ExerciseType } from '@/domain/schemas/exercise';
import type { PracticePlan } from '@/domain/schemas/practice';
import type { ChildProfile } from '@/domain/schemas/profile';
import type { ScreenProps } from '@/hooks/useAppNavigation';
import { useChildReport } from '@/hooks/useChildReport';
import { useChildSelection } from '@/hooks/useChildSelection';
import { useLargeText } from '@/hooks/useLargeText';
import { usePracticeConsonants, usePracticeStart } from '@/hooks/usePractice';

import { OpeningModeCard } from './OpeningModeCard';
import { SoundChoiceCard } from './SoundChoiceCard';
import { AdultScreen } from '../common/adult/AdultScreen';
import { Banner } from '../common/adult/Banner';
import { Button } from '../common/adult/Button';
import { Card } from '../common/adult/Card';
import { Chip, ChipGroup } from '../common/adult/Chip';
import { AppText } from '../common/AppText';
import { ExerciseIcon } from '../common/ExerciseIcon';
import { ChildSelector } from '../common/insights/ChildSelector';
import { NoChildrenScreen, PendingRecords } from '../common/insights/RecordStates';

const DEFAULT_PLAN: PracticePlan = {
  exerciseType: 'opening',
  consonant: null,
  isConsonantOnly: false,
};

export function PracticeSetupScreen({ route }: ScreenProps<'PracticeSetup'>): ReactElement {
  const { profile, selectChild } = useChildSelection(route.params?.childId);
  if (!profile) return <NoChildrenScreen message={PRACTICE_STRINGS.noChildrenMessage} />;
  return <PracticeForm profile={profile} onSelectChild={selectChild} />;
}

interface PracticeFormProps {
  profile: ChildProfile;
  onSelectChild(childId: string): void;
}

function PracticeForm({ profile, onSelectChild }: PracticeFormProps): ReactElement {
  const { report, ...loadState } = useChildReport(profile);
  const isLargeText = useLargeText();
  const startPractice = usePracticeStart(profile.id);
  // The choices persist while another exercise is selected; `plan` has only those that apply.
  const [choices, setChoices] = useState(DEFAULT_PLAN);
  const { exerciseType } = choices;
  const isConsonantOnly = exerciseType === 'opening' && choices.isConsonantOnly;
  const consonants = usePracticeConsonants({ exerciseType, isConsonantOnly });
  const consonant = consonants.find((option) => option === choices.consonant) ?? null;
  const plan = { exerciseType, consonant, isConsonantOnly };
  const selector = <ChildSelector profile={profile} onSelect={onSelectChild} />;

  if (!report) {
    return (
      <AdultScreen>
        {selector}
        <PendingRecords {...loadState} />
      </AdultScreen>
    );
  }

  // With large text, the summary would take the room of the choices that it repeats.
  const footer = (
    <>
      {!isLargeText && (
        <AppText variant="caption" isCentered numberOfLines={2}>
          {formatPlan(profile.name, plan)}
        </AppText>
      )}
      <Button label={PRACTICE_STRINGS.start} onPress={() => startPractice(plan)} />
    </>
  );
  return (
    <AdultScreen footer={footer}>
      {selector}
      <ExerciseChoiceCard
        selectedType={exerciseType}
        onSelect={(type) => setChoices({ ...choices, exerciseType: type })}
      />
      {exerciseType === 'opening' && (
        <OpeningModeCard
          isConsonantOnly={isConsonantOnly}
          onChange={(value) => setChoices({ ...choices, isConsonantOnly: value })}
        />
      )}
      {consonants.length > 0 && (
        <SoundChoiceCard
          consonants={consonants}
          weakConsonants={report.weakSounds.map((sound) => sound.consonant)}
          selectedConsonant={consonant}
          onSelect={(value) => setChoices({ ...choices, consonant: value })}
        />
      )}
      <Banner kind="info" message={PRACTICE_STRINGS.note} />
    </AdultScreen>
  );
}

interface ExerciseChoiceProps {
  selectedType: ExerciseType;
  onSelect(exerciseType: ExerciseType): void;
}

function ExerciseChoiceCard({ selectedType, onSelect }: ExerciseChoiceProps): ReactElement {
  return (
    <Card title={PRACTICE_STRINGS.exercise}>
      <ChipGroup label={PRACTICE_STRINGS.exercise}>
        {EXERCISE_TYPES.map((exerciseType) => (
          <Chip
            key={exerciseType}
            label={EXERCISE_NAMES[exerciseType]}
            leading={<ExerciseIcon exerciseType={exerciseType} size={24} />}
            isSelected={exerciseType === selectedType}
            onPress={() => onSelect(exerciseType)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption">{EXERCISE_DESCRIPTIONS[selectedType]}</AppText>
    </Card>
  );
}
