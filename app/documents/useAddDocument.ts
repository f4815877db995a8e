import { StackActions, useNavigation } from '@react-navigation/native';
import { photoSources, pickOrExplain } from '@/app/attachments/sources';
import { useBusy } from '@/components/common/useBusy';
import { chooseOption } from '@/components/ui/sheets/chooseOption';
import type { FileSource } from '@/ports/pickers';

/**
 * The ways to add a document by itself. Each ends in the form that asks for its name, which with
 * `inPlace` replaces the present screen.
 */
export function useAddDocument({ inPlace = false } = {}): {
  copying: boolean;
  addFile(): Promise<void>;
  addPhoto(): Promise<void>;
} {
  const navigation = useNavigation();
  const [copying, whileCopying] = useBusy();
  async function addFrom(source: FileSource | 'oneFile' | undefined): Promise<void> {
    if (!source || copying) return;
    await whileCopying(async () => {
      const files = await pickOrExplain(source);
      if (!files[0]) return;
      const params = { id: files[0].path, files };
      if (inPlace && navigation.isFocused())
        navigation.dispatch(StackActions.replace('NewDocument', params));
      else navigation.navigate('NewDocument', params);
    });
  }
  return {
    copying,
    addFile: () => addFrom('oneFile'),
    addPhoto: async () => addFrom(await chooseOption('Add a photo', photoSources())),
  };
}
