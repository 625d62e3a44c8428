import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useState, type ReactNode } from "react";
import { useForm } from "react-hook-form";

import { Button } from "@/components/Button";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { useAsyncAction } from "@/components/useAsyncAction";
import { useDiscardPrompt } from "@/components/useDiscardPrompt";
import { DeleteSiteSheet } from "@/features/location/DeleteSiteSheet";
import { SiteFields } from "@/features/location/SiteFields";
import { siteFormSchema } from "@/formats/siteForm";
import type { SiteDraft } from "@/models/site";
import type { StackScreenProps } from "@/navigation/routes";
import { useSites } from "@/state/SitesContext";

export function SiteFormScreen({
  navigation,
  route: { params },
}: StackScreenProps<"SiteForm">): ReactNode {
  const { sites, saveSite } = useSites();
  const isNewSite = "draft" in params;
  const storedSite = isNewSite ? undefined : sites.find(({ id }) => id === params.siteId);
  // One id for the life of the form makes a repeated save an update, not a duplicate.
  const [siteId] = useState(() => (isNewSite ? randomUUID() : params.siteId));
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);

  const form = useForm<SiteDraft>({
    resolver: zodResolver(siteFormSchema),
    defaultValues: isNewSite ? params.draft : storedSite,
    mode: "onTouched",
  });
  const { discardPrompt, allowLeaving } = useDiscardPrompt(form.formState.isDirty);

  function closeForm(): void {
    allowLeaving();
    if (!isNewSite) navigation.goBack();
    // After the first site, the navigator itself replaces this stack with the tabs.
    else if (sites.length > 0) navigation.popTo("Tabs", { screen: "Tonight" });
  }

  const [submitSite, isSaving] = useAsyncAction(async (draft: SiteDraft) => {
    await saveSite({ ...draft, id: siteId, isActive: storedSite?.isActive ?? true });
    closeForm();
  });

  return (
    <ScrollScreen
      header={<ScreenHeader title={isNewSite ? "Confirm your site" : "Edit site"} hasBackButton />}
      footer={
        <Button label="Save site" isBusy={isSaving} onPress={form.handleSubmit(submitSite)} />
      }
    >
      <SiteFields form={form} isNewSite={isNewSite} />
      {storedSite && (
        <Button
          label="Delete site"
          variant="destructive"
          onPress={() => setIsDeleteSheetOpen(true)}
        />
      )}
      {storedSite && isDeleteSheetOpen && (
        <DeleteSiteSheet
          site={storedSite}
          onDeleted={closeForm}
          onClose={() => setIsDeleteSheetOpen(false)}
        />
      )}
      {discardPrompt}
    </ScrollScreen>
  );
}
