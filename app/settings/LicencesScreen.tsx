import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import licences from '@/assets/licences.json';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { ChevronRight } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { BackButton } from '@/components/ui/Dock';
import { NoMatches } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/lists/List';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { openSheet } from '@/components/ui/sheets/openSheet';
import { Sheet } from '@/components/ui/sheets/Sheet';
import { SPACE } from '@/constants/sizes';
import { filterByQuery } from '@/rules/search/filter';
import { countOf } from '@/rules/words';

type Package = (typeof licences.packages)[number];

function textOf({ name, licence }: Package): string {
  return `${name} ${licence}`;
}

function showLicence({ name, source, paragraphs }: Package): void {
  void openSheet((close) => (
    <Sheet title={name} dock={<Button label="Close" grow onPress={close} />}>
      <View tabIndex={0} style={styles.terms}>
        <Text size="secondary" tone="muted" selectable>
          Source: {source}
        </Text>
        {paragraphs.map((paragraph, place) => (
          <Text key={place} size="secondary">
            {licences.paragraphs[paragraph]}
          </Text>
        ))}
      </View>
    </Sheet>
  ));
}

export function LicencesScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const found = filterByQuery(licences.packages, query, textOf);
  return (
    <Screen
      eyebrow={countOf(licences.packages.length, 'package')}
      title="Licences"
      dock={
        <>
          <BackButton />
          <SearchBox label="Search licences" value={query} onChange={setQuery} />
        </>
      }
    >
      {found.length === 0 ? (
        <NoMatches query={query} />
      ) : (
        <List
          data={found}
          subject={query}
          keyExtractor={({ name }) => name}
          renderItem={({ item }) => (
            <Row
              title={item.name}
              detail={item.licence}
              endIcon={<Icon glyph={ChevronRight} size={18} />}
              onPress={() => showLicence(item)}
            />
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ terms: { gap: SPACE.small, paddingHorizontal: SPACE.tight } });
