import { useController, useFieldArray, type Control } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useConfirm } from '@/components/DialogProvider';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { TextLink } from '@/components/TextLink';

import {
  createEmptyQuestion,
  MAX_OPTION_COUNT,
  MAX_QUESTION_COUNT,
  type ModuleValues,
} from '../forms';
import { MoveButtons } from './MoveButtons';

type FieldsProps = { control: Control<ModuleValues> };

function OptionFields({ control, questionIndex }: FieldsProps & { questionIndex: number }) {
  const name = `questions.${questionIndex}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.options` });
  const { field: correctIndex, fieldState } = useController({
    control,
    name: `${name}.correctIndex`,
  });

  function removeOption(index: number) {
    remove(index);
    if (index <= correctIndex.value) {
      correctIndex.onChange(index === correctIndex.value ? -1 : correctIndex.value - 1);
    }
  }

  return (
    <>
      {fields.map(({ id }, index) => {
        const isCorrect = correctIndex.value === index;
        const answerName = `answer ${index + 1} of question ${questionIndex + 1}`;
        return (
          <FormTextField
            key={id}
            control={control}
            name={`${name}.options.${index}.text`}
            label={`Answer ${index + 1}${isCorrect ? ' (correct)' : ''}`}
            multiline
            lineCount={1}
            submitBehavior="blurAndSubmit"
            trailing={
              <Row>
                {fields.length > 2 && (
                  <IconButton
                    icon="x"
                    variant="plain"
                    tone="muted"
                    accessibilityLabel={`Remove ${answerName}`}
                    onPress={() => removeOption(index)}
                  />
                )}
                <IconButton
                  icon={isCorrect ? 'check-circle' : 'circle'}
                  variant="plain"
                  tone={isCorrect ? 'success' : 'muted'}
                  isSelected={isCorrect}
                  accessibilityLabel={`Mark ${answerName} as correct`}
                  onPress={() => correctIndex.onChange(index)}
                />
              </Row>
            }
          />
        );
      })}
      {correctIndex.value < 0 && (
        <Text variant="caption" tone={fieldState.error ? 'error' : 'muted'}>
          Tap the circle beside the correct answer.
        </Text>
      )}
      {fields.length < MAX_OPTION_COUNT && (
        <Row>
          <TextLink label="Add answer" icon="plus" onPress={() => append({ text: '' })} />
        </Row>
      )}
    </>
  );
}

export function QuestionFields({ control }: FieldsProps) {
  const { fields, append, remove, move } = useFieldArray({ control, name: 'questions' });
  const confirm = useConfirm();

  async function confirmRemoval(index: number) {
    const isConfirmed = await confirm({
      title: `Remove question ${index + 1}?`,
      message: 'Past attempts keep the questions that were asked.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      remove(index);
    }
  }

  return (
    <>
      {fields.map(({ id }, index) => (
        <Card key={id}>
          <Row>
            <Text variant="overline" tone="muted" flex>{`${index + 1} of ${fields.length}`}</Text>
            <MoveButtons
              name={`question ${index + 1}`}
              index={index}
              count={fields.length}
              onMove={(newIndex) => move(index, newIndex)}
            />
            <IconButton
              icon="trash-2"
              variant="plain"
              tone="error"
              accessibilityLabel={`Remove question ${index + 1}`}
              onPress={() => void confirmRemoval(index)}
            />
          </Row>
          <FormTextField
            control={control}
            name={`questions.${index}.prompt`}
            label={`Question ${index + 1}`}
            multiline
            lineCount={3}
          />
          <OptionFields key={index} control={control} questionIndex={index} />
        </Card>
      ))}
      <Button
        label="Add question"
        icon="plus"
        variant="secondary"
        disabled={fields.length >= MAX_QUESTION_COUNT}
        onPress={() => append(createEmptyQuestion())}
      />
    </>
  );
}
