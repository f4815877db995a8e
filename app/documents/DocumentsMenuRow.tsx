import { useNavigation } from '@react-navigation/native';
import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';
import { useFormat } from '@/components/common/format';
import { MenuRow } from '@/components/ui/MenuRow';
import { describeDocuments } from '@/rules/documents/overview';
import { useRecords } from '@/stores/records';

export function DocumentsMenuRow(): ReactNode {
  const navigation = useNavigation();
  const { decimalMark } = useFormat();
  const documents = useRecords((records) => records.documents);
  return (
    <MenuRow
      icon={Files}
      title="Documents"
      detail={documents.size > 0 ? describeDocuments(documents, decimalMark) : 'No documents yet'}
      onPress={() => navigation.navigate('Documents')}
    />
  );
}
