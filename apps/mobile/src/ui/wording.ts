import { createWording, type Wording } from '@asthma-diary/core/wording/wording';
import { createContext, useContext } from 'react';

export const WordingContext = createContext(createWording({ language: 'en', weightUnit: 'kg' }));

export const useWording = (): Wording => useContext(WordingContext);
