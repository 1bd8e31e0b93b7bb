import type { Platform } from '../../types/filters';
import type { SocialSettings } from '../../types/social';
import type { RootState } from '../types';

export function selectSocialSettings(state: RootState): Record<Platform, SocialSettings> {
  return state.social.settings;
}

export function selectPlatformSettings(state: RootState, platform: Platform): SocialSettings {
  return state.social.settings[platform];
}
