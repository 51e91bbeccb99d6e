import { useEffect } from "react";
import { useLanguage } from "@/locales";

/** Screen readers choose their voice by the page's language. */
export function useDocumentLanguage() {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
}
