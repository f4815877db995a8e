import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { Text } from '@/components/common/Text';
import { themedStyles } from '@/components/common/theme';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { BORDER, SPACE } from '@/constants/sizes';
import { groupThousands } from '@/rules/decimals';
import type { Remark } from '@/rules/transfer/importPlan';
import type { PreviewSection } from './previewSections';

interface Line {
  section: PreviewSection;
  place: 'title' | number | 'more';
}

const FIRST_SHOWN = 4;
/** Each "Show more" shows this many times as much, so that four taps open the longest list. */
const GROWTH = 25;

function linesOf(section: PreviewSection, limit: number): Line[] {
  // A button in place of one last line would save nothing.
  const shown = section.size > limit + 1 ? limit : section.size;
  return [
    { section, place: 'title' },
    ...Array.from({ length: shown }, (_, place) => ({ section, place })),
    ...(shown < section.size ? [{ section, place: 'more' } as const] : []),
  ];
}

/** Unlike a row's detail, a reason is never cut short. */
function RemarkLine({ about, reason }: Remark): ReactNode {
  return (
    <View accessible style={useStyles().remark}>
      <Text size="label">{about}</Text>
      <Text size="secondary" tone="muted">
        {reason}
      </Text>
    </View>
  );
}

export function PreviewList({
  sections,
  header,
}: {
  sections: PreviewSection[];
  header: ReactElement;
}): ReactNode {
  const { decimalMark } = useFormat();
  const [limits, setLimits] = useState<Record<string, number>>({});
  const limitOf = ({ title }: PreviewSection): number => limits[title] ?? FIRST_SHOWN;

  function renderLine({ section, place }: Line): ReactElement {
    const { title, size } = section;
    if (place === 'title')
      return <SectionTitle title={title} note={groupThousands(size, decimalMark)} />;
    if (place === 'more') {
      const showMore = (): void => setLimits({ ...limits, [title]: limitOf(section) * GROWTH });
      return (
        <Button label="Show more" spokenLabel={`Show more: ${title}`} small onPress={showMore} />
      );
    }
    const line = section.lineAt(place);
    return 'reason' in line ? <RemarkLine {...line} /> : <Row {...line} />;
  }

  return (
    <List
      tabIndex={0}
      data={sections.flatMap((section) => linesOf(section, limitOf(section)))}
      keyExtractor={({ section, place }) => `${section.title} ${place}`}
      getItemType={({ section, place }) => (typeof place === 'number' ? section.title : place)}
      renderItem={({ item }) => renderLine(item)}
      ListHeaderComponent={header}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  remark: {
    gap: SPACE.hair,
    paddingHorizontal: SPACE.page,
    paddingVertical: SPACE.tight,
    borderLeftWidth: BORDER * 2,
    borderColor: theme.warning,
  },
}));
