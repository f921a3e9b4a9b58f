import { useFormik, type FormikValues } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import type { z } from 'zod';
import { toProblem, type Problem } from '../api/problem';
import { formErrors } from './formErrors';

/** Formik, checked by a zod schema. An error from the server lands beside the field that it names. */
export function useForm<Values extends FormikValues, Schema extends z.ZodType>({
	schema,
	initialValues,
	onSubmit,
}: {
	schema: Schema;
	initialValues: Values;
	onSubmit: (input: z.output<Schema>) => Promise<unknown>;
}) {
	const [problem, setProblem] = useState<Problem | null>(null);
	const formik = useFormik<Values>({
		initialValues,
		validate: values => formErrors(schema, values),
		onSubmit: async (values, { setFieldError }) => {
			Keyboard.dismiss();
			setProblem(null);
			try {
				await onSubmit(schema.parse(values));
			} catch (error) {
				const failure = toProblem(error);
				if (failure.field !== undefined && failure.field in values) {
					setFieldError(failure.field, failure.message);
				} else {
					setProblem(failure);
				}
			}
		},
	});

	/** Errors wait for the first submit, so that nobody is scolded halfway through typing. */
	function errorOf(name: keyof Values & string): string | undefined {
		const error = formik.errors[name];
		return formik.submitCount > 0 && typeof error === 'string' ? error : undefined;
	}

	function set<Name extends keyof Values & string>(name: Name, value: Values[Name]) {
		void formik.setFieldValue(name, value);
	}

	return {
		values: formik.values,
		isSubmitting: formik.isSubmitting,
		/** Changes each time a submit ends with an error beside a field. */
		refusals: formik.isValid || formik.isSubmitting ? 0 : formik.submitCount,
		/** A failure that belongs to no field. */
		problem,
		errorOf,
		set,
		field: (name: keyof Values & string) => ({
			value: String(formik.values[name]),
			error: errorOf(name),
			onChangeText: (text: string) => void formik.setFieldValue(name, text),
		}),
		submit: () => {
			if (!formik.isSubmitting) {
				void formik.submitForm();
			}
		},
		reset: (values: Values) => {
			setProblem(null);
			formik.resetForm({ values });
		},
	};
}
