import Toast from "react-native-toast-message"

/** Confirms a success. An error belongs in a `Banner`, which stays until dismissed. */
export function showToast(message: string): void {
  Toast.show({ type: "success", text1: message })
}
