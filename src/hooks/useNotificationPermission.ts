import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {showErrorToast} from '../components/Toast';
import {askPermission} from '../core/jobNotifications';
import type {PermissionStatus} from '../services/Device';
import {useCore} from './useCore';
import {useSettings} from './useSettings';

export function useNotificationPermission() {
  const {device, stores} = useCore();
  const {notifications} = device;
  const {notifAsked} = useSettings().settings;
  const {data: status, refetch} = useQuery({
    queryKey: ['notificationPermission', notifAsked],
    async queryFn(): Promise<PermissionStatus> {
      const permission = await notifications.getPermission();
      // Android reports "denied" before the first request.
      return permission === 'denied' && !notifAsked
        ? 'undetermined'
        : permission;
    },
  });

  // The permission changes in system screens, while the app is inactive.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => refetch());
    return () => subscription.remove();
  }, [refetch]);

  async function changePermission() {
    const change =
      status === 'undetermined'
        ? askPermission(stores, notifications)
        : notifications.openSettings();
    await change.catch(showErrorToast);
    await refetch();
  }

  return {status, changePermission};
}
