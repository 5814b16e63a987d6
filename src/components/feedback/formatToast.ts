import type { TFunction } from 'i18next';

import { type BackupError, MAX_BACKUP_MEGABYTES } from '../../domain';
import type { ToastMessage } from '../../store/toastSlice';

interface ToastText {
  title: string;
  detail?: string;
}

function formatBackupError(t: TFunction, error: BackupError): string {
  switch (error.code) {
    case 'invalidRecord':
      return t('backupErrors.invalidRecord', {
        collection: t(`collections.${error.collectionName}`),
        position: error.recordIndex + 1,
        field: error.fieldName,
      });
    case 'invalidField':
      return t('backupErrors.invalidField', { field: error.fieldName });
    case 'tooLarge':
      return t('backupErrors.tooLarge', { megabytes: MAX_BACKUP_MEGABYTES });
    default:
      return t(`backupErrors.${error.code}`);
  }
}

export function formatToast(t: TFunction, message: ToastMessage): ToastText {
  if (message.kind === 'invalidBackup') {
    return { title: t('backupErrors.title'), detail: formatBackupError(t, message.cause) };
  }
  if (message.kind === 'error') {
    return {
      title: t(`errors.${message.cause}.title`),
      detail: t(`errors.${message.cause}.detail`),
    };
  }
  if ('title' in message) return { title: t(`toasts.${message.kind}`, { title: message.title }) };
  if ('count' in message) return { title: t(`toasts.${message.kind}`, { count: message.count }) };
  return { title: t(`toasts.${message.kind}`) };
}
