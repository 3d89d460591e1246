import { Screen } from "@/lib/components/shell/screen";
import { SignInForm } from "@/lib/components/sign-in/sign-in-form";

export default function SignInRoute() {
  return (
    <Screen>
      <SignInForm />
    </Screen>
  );
}
