import * as Haptics from 'expo-haptics';

export function tapFeedback(): void {
  void Haptics.selectionAsync();
}
