import { useLingui } from '@lingui/react/macro';
import { FileMagnifyingGlassIcon } from 'phosphor-react-native/src/icons/FileMagnifyingGlass';
import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import { FolderOpenIcon } from 'phosphor-react-native/src/icons/FolderOpen';
import type { ReactNode } from 'react';

import { OrganizerError } from '../../../components/events';
import type { Job } from '../../../domain/progress';
import { useOrganizer } from '../../../storage';
import { ActionFooter, Button, ScreenScrollView, StatusView } from '../../../ui';
import { type FileProblem, useProblemText } from './file-problems';
import { ProgressView } from './progress-view';
import { useFileReader } from './use-file-reader';

interface FileChooserProps<Content> {
  /** Shown until a file is chosen. */
  introduction: ReactNode;
  parseText: (text: string) => Job<Content>;
  renderContent: (content: Content, fileName: string) => ReactNode;
}

function ProblemView({ problem }: { problem: FileProblem }): ReactNode {
  return <StatusView icon={FileXIcon} {...useProblemText(problem)} />;
}

/** The steps that a restore and an import share: choosing a file, parsing it and refusing it. */
export function FileChooser<Content>({
  introduction,
  parseText,
  renderContent,
}: FileChooserProps<Content>): ReactNode {
  const { t } = useLingui();
  const organizerStatus = useOrganizer().status;
  const { state, progress, chooseFile, cancelParsing } = useFileReader(parseText);
  if (organizerStatus === 'failed') {
    return (
      <ScreenScrollView>
        <OrganizerError />
      </ScreenScrollView>
    );
  }
  if (state.status === 'ready') {
    return renderContent(state.content, state.fileName);
  }
  if (progress !== null) {
    return (
      <ProgressView icon={FileMagnifyingGlassIcon} title={t`Reading the file`} progress={progress}>
        <Button label={t`Cancel`} variant="neutral" onPress={cancelParsing} />
      </ProgressView>
    );
  }
  return (
    <>
      <ScreenScrollView>
        {state.status === 'failed' ? <ProblemView problem={state.problem} /> : introduction}
      </ScreenScrollView>
      <ActionFooter>
        <Button
          icon={FolderOpenIcon}
          label={state.status === 'failed' ? t`Choose another file` : t`Choose a file`}
          isBusy={state.status === 'busy' || organizerStatus === 'loading'}
          onPress={chooseFile}
          testID="choose-file"
        />
      </ActionFooter>
    </>
  );
}
