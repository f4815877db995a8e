import type { ReactNode } from 'react';
import { useTheme } from '@/components/common/theme';
import { ChevronRight } from '@/components/icons/glyphs';
import { type Glyph, Icon } from '@/components/icons/Icon';
import { Row, type RowProps } from '@/components/ui/Row';

interface SettingsLinkProps extends Pick<RowProps, 'title' | 'detail' | 'detailTone'> {
  icon: Glyph;
  destructive?: boolean;
  onPress(): void;
}

export function SettingsLink({ icon, destructive, ...row }: SettingsLinkProps): ReactNode {
  const { largeText } = useTheme();
  return (
    <Row
      {...row}
      startIcon={!largeText && <Icon glyph={icon} size={22} tone={destructive ? 'bad' : 'text'} />}
      endIcon={<Icon glyph={ChevronRight} size={18} />}
    />
  );
}
