import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useFormat } from '@/components/common/format';
import { MarkedText } from '@/components/common/MarkedText';
import { Text } from '@/components/common/Text';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/ui/Row';
import { COLLECTIONS } from '@/rules/records/collections';
import { excerptOf, matchRanges } from '@/rules/search/marks';
import type { SearchKind } from '@/rules/search/search';
import { joinDetails } from '@/rules/words';
import { useDayMoment } from '@/stores/clock';
import { useAllRecords } from '@/stores/records';
import { RESULT_KINDS } from './kinds';
import type { Hit } from './lines';

export function HitRow<Kind extends SearchKind>({ kind, row, terms }: Hit<Kind>): ReactNode {
  const navigation = useNavigation();
  const { route, describe } = RESULT_KINDS[kind];
  const {
    icon,
    title,
    when,
    body = '',
    badge,
    ...rest
  } = describe(row, { format: useFormat(), records: useAllRecords(), now: useDayMoment() });
  const excerpt = excerptOf(title, body, terms);
  const marked = (text: string): ReactNode => (
    <MarkedText text={text} ranges={matchRanges(text, terms)} />
  );

  function open(): void {
    Keyboard.dismiss();
    navigation.navigate(route, { id: COLLECTIONS[kind].layout.keyOf(row) });
  }

  return (
    <Row
      {...rest}
      startIcon={<Icon glyph={icon} tone="muted" />}
      title={title}
      titleContent={marked(title)}
      badge={badge ? { text: badge } : undefined}
      detail={joinDetails(when, excerpt)}
      detailContent={
        excerpt && (
          <>
            {when} · <Text size="secondary">{marked(excerpt)}</Text>
          </>
        )
      }
      onPress={open}
    />
  );
}
