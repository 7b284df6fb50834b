import { useNavigation } from "@react-navigation/native";

/** Closes this sheet or screen, and never the one beneath it on a second tap. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused() && navigation.canGoBack()) navigation.goBack();
  };
}
