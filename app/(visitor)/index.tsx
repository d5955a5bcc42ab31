// The app starts here. For a signed-in client the guard skips this group, which saves rendering a redirect.
export { default } from './welcome';
