import type { MedicineForm } from '@asthma-diary/core/medicines/medicine';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import Pill from 'lucide-react-native/icons/pill';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';
import Wind from 'lucide-react-native/icons/wind';
import type { IconShape } from '@/ui/Icon';

export const formIcons: Record<MedicineForm, IconShape> = {
  inhaler: Wind,
  tablet: Pill,
  injection: Syringe,
  nasalSpray: SprayCan,
  nebuliser: CloudFog,
  other: PillBottle,
};
