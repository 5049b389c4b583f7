const CHOICES = '[role=radio], [role=checkbox], [role=tab], div[role=switch]';

function press(event: KeyboardEvent): void {
  if (event.key !== ' ' || !(event.target instanceof HTMLElement) || !event.target.matches(CHOICES))
    return;
  event.preventDefault();
  event.target.click();
}

/** react-native-web presses only buttons on Space, and people expect it of choices too. */
export function enableSpaceKey(): void {
  document.addEventListener('keydown', press);
}
