import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import type { Store } from '@asthma-diary/client/store/store';
import { useState } from 'react';
import { useAction } from '@/ui/useAction';
import { AllergensStep, PlaceStep } from '../pollen/pollenSteps';
import { type Answers, BestStep, HeightStep } from './onboardingSteps';

const steps = [BestStep, HeightStep, PlaceStep, AllergensStep];

/** A few questions, each of which can be skipped. The diary begins after the last. */
export function OnboardingScreen({ store, personId }: { store: Store; personId?: string }) {
  const [{ index, answers }, setProgress] = useState<{ index: number; answers: Answers }>({
    index: 0,
    answers: {},
  });
  const begin = useAction(({ personalBest, ...person }: Answers) =>
    beginDiary(store, person, personalBest, personId),
  );

  async function onAnswer(answer: Answers) {
    const all = { ...answers, ...answer };
    if (index === steps.length - 1) await begin.run(all);
    else setProgress({ index: index + 1, answers: all });
  }

  const Step = steps[index];
  return Step && <Step position={{ step: index + 1, steps: steps.length }} onAnswer={onAnswer} />;
}
