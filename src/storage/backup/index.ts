export { type Backup, BACKUP_MIME_TYPE, writeBackup } from './backup-format';
export * from './parse-backup';
export * from './restore-backup';
export * from './save-import';
