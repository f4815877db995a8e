import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OR_GO_BACK } from '@/app/agenda/useOpenOccurrence';
import { describeType } from '@/app/documents/describeDocument';
import { KIND_ICONS } from '@/app/documents/kindIcons';
import { PageTop } from '@/app/documents/PageTop';
import { usePreview } from '@/app/documents/usePreview';
import { Button } from '@/components/common/Button';
import { useFormat } from '@/components/common/format';
import { useTheme } from '@/components/common/theme';
import { ListChecks, NotebookPen, X } from '@/components/icons/glyphs';
import { Icon } from '@/components/icons/Icon';
import { Row, type RowProps } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { RADIUS } from '@/constants/sizes';
import type { PickedFile } from '@/ports/fileExchange';
import { targetsOf } from '@/rules/attachments/links';
import { keyOf, type Owner, type Target } from '@/rules/attachments/schema';
import { documentKind } from '@/rules/documents/kind';
import type { StoredDocument } from '@/rules/documents/schema';
import { describeNote, noteHeading } from '@/rules/notes/overview';
import { loadThumbnail } from '@/stores/documents';
import { useAllRecords } from '@/stores/records';
import { CopyingBanner } from './sources';
import type { Attachments } from './useAttachments';

interface Actions {
  onPress?(): void;
  onRemove?(): void;
}

function AttachedRow({ startIcon, onRemove, ...row }: RowProps & Actions): ReactNode {
  const { largeText } = useTheme();
  return (
    <Row
      {...row}
      startIcon={
        !largeText && (
          <View aria-hidden style={styles.picture}>
            {startIcon}
          </View>
        )
      }
      actions={
        onRemove && (
          <Button label={`Detach ${row.title}`} icon={X} iconOnly small onPress={onRemove} />
        )
      }
    />
  );
}

function FileRow({
  file,
  ...row
}: Actions & { title: string; file: StoredDocument | PickedFile }): ReactNode {
  const format = useFormat();
  const { preview, showIcon } = usePreview(file, loadThumbnail);
  const unavailable = preview?.shows === 'unavailable';
  return (
    <AttachedRow
      {...row}
      detail={unavailable ? 'File unavailable' : describeType(file, format)}
      detailTone={unavailable ? 'bad' : 'muted'}
      startIcon={
        preview?.shows === 'image' ? (
          <PageTop uri={preview.uri} onError={showIcon} />
        ) : (
          <Icon glyph={KIND_ICONS[documentKind(file)]} />
        )
      }
    />
  );
}

function TargetRow({ target: { kind, id }, onRemove }: Actions & { target: Target }): ReactNode {
  const navigation = useNavigation();
  const row = useAllRecords()[kind].get(id);
  if (!row) return null;
  return 'name' in row ? (
    <FileRow
      title={row.name}
      file={row}
      onPress={() => navigation.navigate('DocumentView', { id }, OR_GO_BACK)}
      onRemove={onRemove}
    />
  ) : (
    <AttachedRow
      title={noteHeading(row)}
      detail={describeNote(row)}
      startIcon={<Icon glyph={row.kind === 'text' ? NotebookPen : ListChecks} />}
      onPress={() => navigation.navigate('NoteEditor', { id }, OR_GO_BACK)}
      onRemove={onRemove}
    />
  );
}

export function AttachedRows({ attachments }: { attachments: Attachments }): ReactNode {
  const { targets, files, copying, unlink, removeFile } = attachments;
  return (
    <>
      {targets.map((target) => (
        <TargetRow key={keyOf(target)} target={target} onRemove={() => unlink(target)} />
      ))}
      {files.map((file, index) => (
        <FileRow
          key={file.path}
          title={file.name || (files.length > 1 ? `New photo ${index + 1}` : 'New photo')}
          file={file}
          onRemove={() => removeFile(file)}
        />
      ))}
      {copying && <CopyingBanner />}
    </>
  );
}

/** For a record's own screen, where attachments are opened and not changed. */
export function AttachmentsOf(owner: Owner): ReactNode {
  const targets = targetsOf(useAllRecords(), owner);
  return (
    <>
      {targets.length > 0 && <SectionTitle title="Attachments" note={`${targets.length}`} />}
      {targets.map((target) => (
        <TargetRow key={keyOf(target)} target={target} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});
