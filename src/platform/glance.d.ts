// Metro resolves this module to glance.ios.ts or glance.android.tsx, so that a bundle holds one platform's libraries.
import type { FilesService } from '../services/files';
import type { GlanceService } from '../services/glance';

export function createGlanceService(files: FilesService): GlanceService;
