import { Stack } from './routes';

export const adultScreens = <Stack.Group>{null}</Stack.Group>;
