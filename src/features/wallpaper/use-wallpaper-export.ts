import { useLingui } from '@lingui/react/macro';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { ImageBrokenIcon } from 'phosphor-react-native/src/icons/ImageBroken';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState } from 'react';

import { useOpenLink } from '../../components';
import { renderWallpaperPng, type WallpaperFonts } from '../../components/wallpaper';
import type { Wallpaper } from '../../domain/wallpaper';
import { type Services, useServices } from '../../services';
import { type BannerProps, TRANSITION_MS, useShowToast } from '../../ui';

export type ExportTarget = 'photoLibrary' | 'lockScreen';

type ExportResult = 'exported' | 'denied' | 'failed';

interface ExportRequest {
  target: ExportTarget;
  wallpaper: Wallpaper;
  fonts: WallpaperFonts;
}

interface WallpaperExport {
  /** The target of the export in progress. */
  busyTarget: ExportTarget | null;
  /** Reports the result in a toast. It never rejects. */
  exportWallpaper: (request: ExportRequest) => Promise<void>;
}

async function runExport(
  { lockScreen, logger, photoLibrary }: Services,
  { target, wallpaper, fonts }: ExportRequest,
): Promise<ExportResult> {
  try {
    if (target === 'photoLibrary' && !(await photoLibrary.requestAddPermission())) {
      return 'denied';
    }
    // Rendering blocks the thread, so the press ends and the busy state appears first.
    await new Promise((resolve) => setTimeout(resolve, TRANSITION_MS));
    const png = renderWallpaperPng(wallpaper, fonts);
    await (target === 'photoLibrary' ? photoLibrary.addImage(png) : lockScreen.applyImage(png));
    return 'exported';
  } catch (error) {
    logger.logError(`Exporting the wallpaper to ${target} failed`, error);
    return 'failed';
  }
}

export function useWallpaperExport(): WallpaperExport {
  const { t } = useLingui();
  const services = useServices();
  const showToast = useShowToast();
  const { openAppSettings } = useOpenLink();
  const [busyTarget, setBusyTarget] = useState<ExportTarget | null>(null);

  function createToast(result: ExportResult, target: ExportTarget): BannerProps {
    const isPhoto = target === 'photoLibrary';
    switch (result) {
      case 'exported':
        return {
          icon: CheckCircleIcon,
          tone: 'primary',
          message: isPhoto ? t`Saved to your photos.` : t`Your lock screen is set.`,
        };
      case 'denied':
        return {
          icon: ImageBrokenIcon,
          message: t`The app isn’t allowed to add to your photos. Allow it in your phone’s settings.`,
          actions: [{ label: t`Open phone settings`, onPress: openAppSettings }],
        };
      case 'failed':
        return {
          icon: WarningCircleIcon,
          tone: 'danger',
          message: isPhoto
            ? t`The wallpaper couldn’t be saved. Make sure your phone has free space, then try again.`
            : t`Your lock screen couldn’t be changed. Save the wallpaper and set it from your photos.`,
        };
    }
  }

  async function exportWallpaper(request: ExportRequest): Promise<void> {
    setBusyTarget(request.target);
    const result = await runExport(services, request);
    setBusyTarget(null);
    showToast(createToast(result, request.target));
  }

  return { busyTarget, exportWallpaper };
}
