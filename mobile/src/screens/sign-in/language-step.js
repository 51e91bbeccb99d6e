import Languages from "lucide-react-native/icons/languages";
import { Screen } from "@/components/screen";
import { Text } from "@/components/text";
import { Tile } from "@/components/tile";
import { useText } from "@/locales";
import { setLanguage } from "@/state/session";
import { Welcome } from "./welcome";

export function LanguageStep() {
  const t = useText();
  return (
    <Screen
      footer={
        <>
          <Text center tone="secondary">
            {t("signIn.chooseLanguage")}
          </Text>
          {["hi", "en"].map((language) => (
            <Tile
              key={language}
              icon={Languages}
              tone={language === "hi" ? "accent" : "violet"}
              titleSize="title"
              title={t(`common.languages.${language}`)}
              onPress={() => setLanguage(language)}
            />
          ))}
        </>
      }
    >
      <Welcome />
    </Screen>
  );
}
