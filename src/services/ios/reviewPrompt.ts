import InAppReview from 'react-native-in-app-review';
import type { ReviewPrompt } from '../ReviewPrompt';

export const reviewPrompt: ReviewPrompt = {
  async requestReview() {
    await InAppReview.RequestInAppReview();
  },
};
