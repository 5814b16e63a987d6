import { useNavigation } from '@react-navigation/native';

import { useActions } from '../contexts/StoreContext';

/** The returned function opens the file picker, then the import preview of the picked file. */
export function useBackupPicker(): () => Promise<void> {
  const navigation = useNavigation();
  const { pickBackupFile } = useActions();
  return async () => {
    const uri = await pickBackupFile();
    if (uri) navigation.navigate('Import', { uri });
  };
}
