import type { ReactNode } from 'react';
import { swatchColor, useTheme } from '@/components/common/theme';
import {
  Baby,
  Bus,
  Car,
  Clapperboard,
  Coffee,
  Dumbbell,
  Gift,
  HeartPulse,
  House,
  PawPrint,
  Plane,
  ShoppingBag,
  Tag,
  Utensils,
  Zap,
} from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import type { Category } from '@/rules/money/schema';

interface IconChoice {
  id: string;
  glyph: Glyph;
}

export const PLAIN_ICON: IconChoice = { id: 'tag', glyph: Tag };

export const CATEGORY_ICONS: IconChoice[] = [
  PLAIN_ICON,
  { id: 'food', glyph: Utensils },
  { id: 'transport', glyph: Bus },
  { id: 'housing', glyph: House },
  { id: 'health', glyph: HeartPulse },
  { id: 'shopping', glyph: ShoppingBag },
  { id: 'coffee', glyph: Coffee },
  { id: 'car', glyph: Car },
  { id: 'energy', glyph: Zap },
  { id: 'sport', glyph: Dumbbell },
  { id: 'film', glyph: Clapperboard },
  { id: 'travel', glyph: Plane },
  { id: 'gift', glyph: Gift },
  { id: 'child', glyph: Baby },
  { id: 'pet', glyph: PawPrint },
];

/** Until another is chosen, the first categories have the icon that shares their id. */
export function iconOf({ id, icon = id }: Category): IconChoice {
  return CATEGORY_ICONS.find((choice) => choice.id === icon) ?? PLAIN_ICON;
}

/** In the category's colour, even where `glyph` replaces its picture. */
export function CategoryIcon({
  category,
  glyph = iconOf(category).glyph,
}: {
  category: Category;
  glyph?: Glyph;
}): ReactNode {
  return <Icon glyph={glyph} color={swatchColor(useTheme(), category.color)} />;
}
