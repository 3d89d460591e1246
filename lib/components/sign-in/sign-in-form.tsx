import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, StyleSheet, View, type TextInput } from "react-native";
import { credentialsSchema, PASSWORD_LENGTH, type Credentials } from "@/domain/wire/account";
import { signIn } from "@/lib/account/lifecycle";
import { explain } from "@/lib/explain";
import { useSession } from "@/lib/stores/session";
import { showToast } from "@/lib/toasts";
import { Button, IconButton } from "../ui/button";
import { Field } from "../ui/field";
import { EnglishText, HebrewText } from "../ui/text";

export function SignInForm() {
  const { t } = useTranslation();
  const lastEnd = useSession((session) => session.lastEnd);
  const passwordInput = useRef<TextInput>(null);
  const [typed, setTyped] = useState<Credentials>({ email: "", password: "" });
  const [submitted, setSubmitted] = useState(false);
  const [passwordShown, setPasswordShown] = useState(false);
  const attempt = useMutation({
    mutationFn: signIn,
    onSuccess(created, { email }) {
      if (created) showToast(t("signIn.created", { email }));
    },
  });

  const checked = credentialsSchema.safeParse(typed);
  const errorIn = (field: keyof Credentials) =>
    submitted ? checked.error?.issues.find((issue) => issue.path[0] === field)?.message : undefined;
  const passwordToggle = passwordShown ? "hidePassword" : "showPassword";

  function submit() {
    setSubmitted(true);
    if (checked.success && !attempt.isPending) attempt.mutate(checked.data);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.form}>
        <View>
          <HebrewText size={56} bold color="primaryText" style={styles.centred}>
            {t("signIn.greeting")}
          </HebrewText>
          <EnglishText variant="title" role="heading" style={styles.centred}>
            {t("appName")}
          </EnglishText>
        </View>
        <EnglishText color="quietText" style={styles.centred}>
          {t(`signIn.${lastEnd ?? "tagline"}`)}
        </EnglishText>
        <Field
          testID="email"
          label={t("signIn.email")}
          error={errorIn("email")}
          inputMode="email"
          autoComplete="email"
          enterKeyHint="next"
          value={typed.email}
          onChangeText={(email) => setTyped((before) => ({ ...before, email }))}
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
        <Field
          ref={passwordInput}
          testID="password"
          label={t("signIn.password")}
          error={errorIn("password")}
          secureTextEntry={!passwordShown}
          autoComplete="current-password"
          enterKeyHint="go"
          value={typed.password}
          onChangeText={(password) => setTyped((before) => ({ ...before, password }))}
          onSubmitEditing={submit}
          action={
            <IconButton
              icon={passwordToggle}
              label={t(`signIn.${passwordToggle}`)}
              onPress={() => setPasswordShown(!passwordShown)}
            />
          }
        />
        {attempt.isError && (
          <EnglishText role="alert" color="danger">
            {explain(attempt.error)}
          </EnglishText>
        )}
        <Button
          label={t(attempt.isError ? "common.retry" : "signIn.submit")}
          busy={attempt.isPending}
          onPress={submit}
        />
        <EnglishText variant="detail" color="quietText" style={styles.centred}>
          {t("signIn.newHere", { count: PASSWORD_LENGTH.min })}
        </EnglishText>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  form: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    justifyContent: "center",
    gap: 16,
    padding: 24,
  },
  centred: { textAlign: "center" },
});
